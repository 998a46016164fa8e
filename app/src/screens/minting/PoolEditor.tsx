import type { ItemTemplate } from '@stamp/core/contract/minting'
import { oddsOf, type Chance, type DrawKind } from '@stamp/core/rules/draws'
import type { Rarity } from '@stamp/core/rules/items'
import { LIMITS } from '@stamp/core/rules/limits'
import { canBePrize, MINT_RANGES, rangeProblems } from '@stamp/core/rules/minting'
import { parseWholeNumber } from '@stamp/core/rules/numbers'
import { useState, type ReactElement } from 'react'
import { useController } from 'react-hook-form'
import { View } from 'react-native'
import { Button, Card, FieldFrame, IconButton, Input, Text, Tray, type AppForm } from '../../components'
import { ItemArt, RarityTag } from '../../components/art'
import { t } from '../../i18n'
import { serverNow } from '../../state'
import { makeStyles, useTheme } from '../../theme'
import { formatChance } from '../draws/percent'
import type { Draft, DraftPrize } from './draft'
import { stockText } from './facts'
import { TemplateDialog } from './TemplateDialog'

const FIRST_WEIGHTS: Record<Rarity, number> = { common: 50, uncommon: 30, rare: 14, epic: 5, legendary: 1 }

type PrizeOdds = Chance<ItemTemplate>

function isWeight(weight: number): boolean {
  return rangeProblems('weight', weight, MINT_RANGES.weight).length === 0
}

function OddsBar({ prizes }: { prizes: PrizeOdds[] }): ReactElement {
  const styles = useStyles()
  const { rarity: fills } = useTheme()
  return (
    <View aria-hidden style={styles.bar}>
      {prizes.map(({ id, rarity, chance }) => (
        <View key={id} style={{ flex: chance, backgroundColor: fills[rarity] }} />
      ))}
    </View>
  )
}

interface PrizeRowProps extends DraftPrize {
  odds: PrizeOdds | undefined
  onWeigh: (weight: number) => void
  onRemove: () => void
}

function PrizeRow({ template, weight, odds, onWeigh, onRemove }: PrizeRowProps): ReactElement {
  const styles = useStyles()
  const [typed, setTyped] = useState(Number.isNaN(weight) ? '' : String(weight))
  const { name } = template
  return (
    <Card style={styles.prize}>
      <View style={styles.line}>
        <ItemArt item={template} size={40} />
        <View style={styles.fill}>
          <Text variant="strong">{name}</Text>
          <View style={styles.facts}>
            <RarityTag rarity={template.rarity} />
            <Text variant="caption">{odds?.out ? t(`draws.out.${odds.out}`) : stockText(template)}</Text>
          </View>
        </View>
        <IconButton plain icon="x" label={t('minting.pool.remove', { name })} onPress={onRemove} />
      </View>
      <View style={styles.line}>
        <Text tone="muted">{t('minting.pool.weight')}</Text>
        <View style={styles.weight}>
          <Input
            label={t('minting.pool.weightOf', { name })}
            keyboardType="number-pad"
            selectTextOnFocus
            invalid={!isWeight(weight)}
            value={typed}
            onChangeText={(text) => {
              setTyped(text)
              onWeigh(parseWholeNumber(text))
            }}
          />
        </View>
        <Text variant="button" tone="accent" style={styles.chance}>
          {formatChance(odds?.chance ?? 0)}
        </Text>
      </View>
    </Card>
  )
}

/** The prizes of a box or a gacha, with the odds that a new player would be shown. */
export function PoolEditor({ form, kind }: { form: AppForm<Draft>; kind: DrawKind }): ReactElement {
  const { field, fieldState } = useController({ control: form.control, name: 'gachaPool' })
  const { value: pool, onChange } = field
  const [adding, setAdding] = useState(false)
  const { prizes } = oddsOf(
    pool
      .filter(({ weight }) => isWeight(weight))
      .map(({ template, weight }) => ({ ...template, weight, heldOnce: false })),
    { kind, guarantee: null, misses: 0, now: serverNow() },
  )

  return (
    <FieldFrame
      label={t('minting.pool.label')}
      hint={t(kind === 'gacha' ? 'minting.pool.hint' : 'minting.pool.boxHint')}
      error={fieldState.error?.message}
    >
      <Tray>
        {pool.length > 0 && <OddsBar prizes={prizes.filter((prize) => prize.chance > 0)} />}
        {pool.map((prize, index) => (
          <PrizeRow
            key={prize.template.id}
            {...prize}
            odds={prizes.find(({ id }) => id === prize.template.id)}
            onWeigh={(weight) =>
              onChange(pool.map((other, at) => (at === index ? { ...other, weight } : other)))
            }
            onRemove={() => onChange(pool.filter((_, at) => at !== index))}
          />
        ))}
        {pool.length < LIMITS.poolPrizes && (
          <Button
            variant="outline"
            icon="plus"
            label={t('minting.pool.add')}
            onPress={() => setAdding(true)}
          />
        )}
      </Tray>
      {adding && (
        <TemplateDialog
          title={t('minting.pool.add')}
          accepts={({ id, type }) => canBePrize(type) && !pool.some(({ template }) => template.id === id)}
          onPick={(template) => onChange([...pool, { template, weight: FIRST_WEIGHTS[template.rarity] }])}
          onClose={() => setAdding(false)}
        />
      )}
    </FieldFrame>
  )
}

const useStyles = makeStyles(({ radius, space }) => ({
  bar: {
    flexDirection: 'row',
    gap: 2,
    height: 10,
    margin: space.xs,
    borderRadius: radius.pill,
    overflow: 'hidden',
  },
  prize: { gap: space.xs, paddingVertical: space.sm, paddingRight: space.xs },
  line: { flexDirection: 'row', alignItems: 'center', gap: space.md },
  fill: { flex: 1 },
  facts: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: space.sm },
  weight: { width: 100 },
  chance: { flex: 1, marginRight: space.md, textAlign: 'right' },
}))
