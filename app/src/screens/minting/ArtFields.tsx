// The minter's choices that are made by picture.
import { ITEM_TYPES, RARITIES, type ItemType } from '@stamp/core/rules/items'
import { defaultSwitches } from '@stamp/core/rules/minting'
import { allowsRarity, PLANS, type PlanTier } from '@stamp/core/rules/plans'
import type { ReactElement, ReactNode } from 'react'
import { useController } from 'react-hook-form'
import { View } from 'react-native'
import { FieldFrame, Icon, Text, Touchable, type AppForm } from '../../components'
import { t } from '../../i18n'
import { go } from '../../navigation/go'
import { makeStyles } from '../../theme'
import type { Draft } from './draft'
import { DraftArt } from './Preview'

interface ArtChoiceProps {
  label: string
  /** The item as this choice would make it. */
  result: Draft
  chosen: boolean
  locked?: boolean
  narrow?: boolean
  onChoose: () => void
}

function ArtChoice({ label, result, chosen, locked, narrow, onChoose }: ArtChoiceProps): ReactElement {
  const styles = useStyles()
  return (
    <Touchable
      role="radio"
      aria-label={label}
      aria-checked={chosen}
      onPress={() => !chosen && onChoose()}
      style={[styles.choice, narrow && styles.narrow]}
    >
      <View style={[styles.ring, chosen && styles.chosenRing]} />
      <View style={locked && !chosen && styles.dimmed}>
        <DraftArt draft={{ ...result, imageUrl: null }} size={36} />
      </View>
      <Text variant="label" tone={chosen ? 'accent' : locked ? 'muted' : 'text'} center>
        {label}
      </Text>
      {locked && (
        <View style={styles.lock}>
          <Icon name="lock" size={12} tone="muted" />
        </View>
      )}
    </Touchable>
  )
}

function ArtField(props: {
  label: string
  hint?: string
  error?: string
  children: ReactNode
}): ReactElement {
  const styles = useStyles()
  return (
    <FieldFrame {...props}>
      <View role="radiogroup" aria-label={props.label} style={styles.grid}>
        {props.children}
      </View>
    </FieldFrame>
  )
}

interface DraftProps {
  form: AppForm<Draft>
  draft: Draft
}

export function TypeField({ form, draft }: DraftProps): ReactElement {
  function choose(type: ItemType): void {
    const { transferable, onOffer } = defaultSwitches(type)
    form.setValue('type', type)
    form.setValue('transferable', transferable)
    form.setValue('onOffer', onOffer)
    form.clearErrors()
    // Otherwise minting a prize from here could be taken for a second tap on what opened this screen.
    go.setParams<'Minter'>({ type })
  }

  return (
    <ArtField label={t('minting.form.type')} hint={t(`minting.typeHint.${draft.type}`)}>
      {ITEM_TYPES.map((type) => (
        <ArtChoice
          key={type}
          label={t(`itemType.${type}`)}
          result={{ ...draft, type }}
          chosen={type === draft.type}
          onChoose={() => choose(type)}
        />
      ))}
    </ArtField>
  )
}

/** A rarity above the plan can still be chosen, to see the item in it. */
export function RarityField({ form, draft, planTier }: DraftProps & { planTier: PlanTier }): ReactElement {
  const { field, fieldState } = useController({ control: form.control, name: 'rarity' })
  const { maxRarity } = PLANS[planTier]
  const hint =
    maxRarity === 'legendary' ? undefined : t('minting.form.rarityHint', { rarity: t(`rarity.${maxRarity}`) })
  return (
    <ArtField label={t('minting.form.rarity')} hint={hint} error={fieldState.error?.message}>
      {RARITIES.map((rarity) => (
        <ArtChoice
          key={rarity}
          narrow
          label={t(`rarity.${rarity}`)}
          result={{ ...draft, rarity }}
          chosen={rarity === draft.rarity}
          locked={!allowsRarity(planTier, rarity)}
          onChoose={() => field.onChange(rarity)}
        />
      ))}
    </ArtField>
  )
}

const useStyles = makeStyles(({ color, radius, space }) => ({
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: 6 },
  choice: {
    flexGrow: 1,
    minWidth: 80,
    alignItems: 'center',
    gap: space.xs,
    paddingHorizontal: 6,
    paddingVertical: space.sm,
    borderRadius: radius.card,
    backgroundColor: color.card,
  },
  narrow: { minWidth: 52 },
  // Drawn over the tile, so that choosing moves nothing.
  ring: {
    position: 'absolute',
    inset: 0,
    borderRadius: radius.card,
    borderWidth: 1,
    borderColor: color.outline,
  },
  chosenRing: { borderWidth: 2, borderColor: color.accent },
  dimmed: { opacity: 0.5 },
  lock: { position: 'absolute', top: 4, right: 4 },
}))
