import type { Access, Route } from '@stamp/core/contract/route'
import { REFUSALS } from '@stamp/core/refusals/index'
import { z } from 'zod'

type JsonSchema = z.core.JSONSchema.JSONSchema

const CALLERS: Record<Access, string> = {
  anyone: 'Needs no token.',
  user: 'For a signed-in user.',
  owner: 'For the owner of this merchant.',
  till: 'For the owner of this branch, or a device paired with it.',
  device: 'For a paired device.',
  moderator: 'For a moderator.',
}

function schemaOf(schema: z.ZodType, io: 'input' | 'output'): JsonSchema {
  const converted = z.toJSONSchema(schema, { io, unrepresentable: 'any' })
  delete converted.$schema
  return converted
}

function asJson(schema: object): object {
  return { 'application/json': { schema } }
}

function operation(method: string, path: string, route: Route): object {
  const { properties = {}, required = [] } = schemaOf(route.input, 'input')
  const inPath = (name: string): boolean => path.split('/').includes(`:${name}`)
  const inBody = (name: string): boolean => method !== 'GET' && !route.takesPicture && !inPath(name)
  const fields = Object.entries(properties)
  const parameters: object[] = fields
    .filter(([name]) => !inBody(name))
    .map(([name, schema]) => ({
      name,
      in: inPath(name) ? 'path' : 'query',
      required: required.includes(name),
      schema,
    }))
  if (method !== 'GET' && route.access !== 'anyone' && !route.secret) {
    parameters.push({ name: 'Idempotency-Key', in: 'header', schema: { type: 'string', maxLength: 128 } })
  }
  const body = route.takesPicture
    ? { 'image/*': {} }
    : asJson({
        type: 'object',
        properties: Object.fromEntries(fields.filter(([name]) => inBody(name))),
        required: required.filter(inBody),
      })
  return {
    summary: route.summary,
    description: CALLERS[route.access],
    security: route.access === 'anyone' ? [] : [{ bearer: [] }],
    parameters,
    ...(method !== 'GET' && { requestBody: { content: body } }),
    responses: {
      200: { description: 'Success', content: asJson(schemaOf(route.output, 'output')) },
      default: { description: 'A refusal', content: asJson({ $ref: '#/components/schemas/Refusal' }) },
    },
  }
}

export function openApiDocument(routes: Record<string, Route>): object {
  const paths: Record<string, Record<string, object>> = {}
  for (const [key, route] of Object.entries(routes)) {
    const [method = '', path = ''] = key.split(' ')
    const operations = (paths[path.replace(/:(\w+)/g, '{$1}')] ??= {})
    operations[method.toLowerCase()] = operation(method, path, route)
  }
  const codes = Object.entries(REFUSALS).map(([code, [status, text]]) => ({
    const: code,
    description: `${status}: ${text}`,
  }))
  return {
    openapi: '3.1.0',
    info: { title: 'Location Loyalty Stamp', version: '1' },
    paths,
    components: {
      securitySchemes: { bearer: { type: 'http', scheme: 'bearer' } },
      schemas: {
        Refusal: {
          type: 'object',
          required: ['code', 'message'],
          properties: { code: { oneOf: codes }, message: { type: 'string' } },
        },
      },
    },
  }
}
