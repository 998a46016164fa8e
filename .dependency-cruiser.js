const atRunTime = { dependencyTypesNot: ['type-only', 'type-import'] }

/** Forbids each layer to import those listed before it. An entry such as `a|b` is two folders on one level. */
function oneWay(root, layers) {
  return layers.slice(1).map((layer, index) => ({
    name: `${root}/${layer} imports a layer above it`,
    severity: 'error',
    from: { path: `^${root}/(${layer})/` },
    to: { path: `^${root}/(${layers.slice(0, index + 1).join('|')})/` },
  }))
}

function forbid(name, from, to) {
  return { name, severity: 'error', from, to }
}

export default {
  forbidden: [
    forbid('no cycles', {}, { circular: true, viaOnly: atRunTime }),
    ...oneWay('app/src', ['screens', 'components', 'state', 'device']),
    ...oneWay('server/src', ['features', 'economy', 'command', 'db']),
    forbid(
      'theme and i18n sit below components',
      { path: '^app/src/(theme|i18n)/' },
      { path: '^app/src/(screens|components)/' },
    ),
    forbid(
      'navigation is above the screens, but for its types and its helpers',
      { path: '^app/src/(screens|components|state|device|theme|i18n)/' },
      { path: '^app/src/navigation/', pathNot: '^app/src/navigation/(go|params|area)[.]', ...atRunTime },
    ),
    forbid(
      'the app takes only types from the contract, and has no zod or zone maths',
      { path: '^app/' },
      { path: '^core/src/(contract/|rules/zones)|node_modules/(zod|@date-fns/tz)/', ...atRunTime },
    ),
    forbid(
      'rules and refusals ship in the app, so they take only types from the contract',
      { path: '^core/src/(rules|refusals)/' },
      { path: '^core/src/contract/|node_modules/zod/', ...atRunTime },
    ),
    forbid(
      'only the stand-in imports the stand-in',
      { pathNot: '^server/src/stand-in/' },
      { path: '^server/src/stand-in/' },
    ),
    forbid(
      'the app and the server share only core',
      { path: '^(app|server)/' },
      { path: '^(app|server|scripts|bench|e2e)/', pathNot: '^$1/' },
    ),
    forbid(
      'core does no I/O and knows neither side',
      { path: '^core/' },
      { pathNot: '^core/|node_modules/(zod|@date-fns/tz|email-validator)/' },
    ),
  ],
  options: {
    doNotFollow: { path: 'node_modules' },
    tsPreCompilationDeps: true,
    enhancedResolveOptions: {
      exportsFields: ['exports'],
      conditionNames: ['import', 'require', 'default'],
      extensions: ['.ts', '.tsx', '.js', '.json'],
    },
  },
}
