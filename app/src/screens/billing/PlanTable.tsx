import { PLAN_TIERS, PLANS, type PlanLimits, type PlanTier } from '@stamp/core/rules/plans'
import type { ReactElement } from 'react'
import { View } from 'react-native'
import { Card, Text } from '../../components'
import { formatNumber, t } from '../../i18n'
import { makeStyles } from '../../theme'

const LIMITS = ['maxRarity', 'branches', 'devicesPerBranch', 'analyticsDays', 'includedQuota'] as const

/** Any larger, and a rarity's name is wider than a third of the table. */
const CELL_SCALE_LIMIT = 1.4

function limitText(limits: PlanLimits, limit: keyof PlanLimits): string {
  if (limit === 'maxRarity') return t(`rarity.${limits.maxRarity}`)
  if (limit === 'analyticsDays') return t('time.days', { count: limits.analyticsDays })
  return formatNumber(limits[limit])
}

/** Each limit's name has a line to itself, so that the three columns fit a narrow phone. */
export function PlanTable({ current }: { current: PlanTier }): ReactElement {
  const styles = useStyles()
  const toneOf = (tier: PlanTier): 'accent' | 'text' => (tier === current ? 'accent' : 'text')
  return (
    <Card>
      <View aria-hidden style={styles.cells}>
        {PLAN_TIERS.map((tier) => (
          <View key={tier} style={[styles.cell, styles.tier, tier === current && styles.currentTier]}>
            <Text variant="button" tone={toneOf(tier)} center>
              {t(`billing.tier.${tier}`)}
            </Text>
          </View>
        ))}
      </View>
      {LIMITS.map((limit) => {
        const name = t(`billing.limit.${limit}`)
        const spoken = PLAN_TIERS.map(
          (tier) => `${t(`billing.tier.${tier}`)}: ${limitText(PLANS[tier], limit)}`,
        )
        return (
          <View
            key={limit}
            accessible
            role="img"
            aria-label={[name, ...spoken].join('. ')}
            style={styles.limit}
          >
            <View style={styles.band}>
              <Text variant="caption" center>
                {name}
              </Text>
            </View>
            <View style={styles.cells}>
              {PLAN_TIERS.map((tier) => (
                <Text
                  key={tier}
                  variant="strong"
                  tone={toneOf(tier)}
                  center
                  maxFontSizeMultiplier={CELL_SCALE_LIMIT}
                  style={styles.cell}
                >
                  {limitText(PLANS[tier], limit)}
                </Text>
              ))}
            </View>
          </View>
        )
      })}
    </Card>
  )
}

const useStyles = makeStyles(({ color, radius, space }) => ({
  cells: { flexDirection: 'row', gap: space.xs },
  cell: { flex: 1 },
  tier: { paddingBottom: 6, borderBottomWidth: 3, borderColor: color.outline },
  currentTier: { borderColor: color.accent },
  limit: { gap: 6 },
  band: { padding: 2, borderRadius: radius.inner, backgroundColor: color.tray },
}))
