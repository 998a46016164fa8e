import type { ReactElement } from 'react'
import { View } from 'react-native'
import { Card, Text } from '../../components'
import { ItemArt, RarityTag } from '../../components/art'
import { t, joinFacts } from '../../i18n'
import { makeStyles } from '../../theme'
import { rulesOf, type Draft } from './draft'
import { expiryText, stockText } from './facts'

const CALENDAR_DATE = /^\d{4}-(0[1-9]|1[0-2])-(0[1-9]|[12]\d|3[01])$/

export function DraftArt({ draft, size }: { draft: Draft; size: number }): ReactElement {
  const { type, rarity, imageUrl } = draft
  return (
    <ItemArt item={{ type, rarity, imageUrl, effect: rulesOf(draft).effect }} size={size} glow={size > 60} />
  )
}

/** The item as players will meet it, following each keystroke. */
export function Preview({ draft }: { draft: Draft }): ReactElement {
  const styles = useStyles()
  const { supply, expiresAt, validDays, effect, stampCost, gachaPool } = rulesOf(draft)
  const name = draft.name.trim()
  const facts = joinFacts(
    t(`itemType.${draft.type}`),
    effect && t(`minting.effect.${effect}`),
    gachaPool && t('minting.fact.prizes', { count: gachaPool.length }),
    stampCost ? t('draws.stamps', { count: stampCost }) : null,
    supply ? stockText({ supply, unitsLeft: null }) : null,
    expiryText({ expiresOn: expiresAt?.match(CALENDAR_DATE)?.[0] ?? null, validDays }),
  )
  return (
    <Card role="group" aria-label={t('minting.form.preview')} style={styles.preview}>
      <DraftArt draft={draft} size={96} />
      <View style={styles.texts}>
        <RarityTag rarity={draft.rarity} />
        <Text variant="name" tone={name ? 'text' : 'muted'} numberOfLines={3}>
          {name || t(`minting.example.${draft.type}`)}
        </Text>
        <Text variant="caption">{facts}</Text>
      </View>
    </Card>
  )
}

const useStyles = makeStyles(({ space }) => ({
  preview: { flexDirection: 'row', alignItems: 'center', gap: space.md },
  texts: { flex: 1, gap: 2 },
}))
