import type { Standing } from '@stamp/core/contract/check-in'
import { CHECK_IN_RADIUS_M } from '@stamp/core/rules/position'
import type { ReactElement } from 'react'
import { View } from 'react-native'
import { Banner, Button, Text } from '../../components'
import { formatDistance, t } from '../../i18n'
import { useNow } from '../../state'
import { makeStyles } from '../../theme'
import type { Shop } from './surroundings'
import type { CheckInFlow } from './useCheckIn'
import { timeUntil } from './words'

interface CheckInButtonProps {
  shop: Shop
  today: Standing | undefined
  flow: CheckInFlow
  /** The player shares no position. */
  disabled?: boolean
}

function status(shop: Shop, today: Standing | undefined, now: Date): string {
  if (today && shop.state === 'visited')
    return t('checkIn.action.visited', { span: timeUntil(today.endsAt, now) })
  const closerBy = Math.ceil((shop.distanceM ?? 0) - CHECK_IN_RADIUS_M)
  return [
    closerBy > 0 && t('checkIn.action.closer', { distance: formatDistance(closerBy) }),
    today && t('checkIn.action.left', { left: today.checkInsLeft, count: today.allowance }),
    today && today.next.doubledXp > 0 && t('checkIn.action.doubled'),
    today?.extraCheckIn && t('checkIn.action.extra'),
  ]
    .filter(Boolean)
    .join(' · ')
}

/** Lime only when a tap should succeed. Otherwise it still asks the server, which has the last word. */
export function CheckInButton({ shop, today, flow, disabled }: CheckInButtonProps): ReactElement {
  const styles = useStyles()
  const now = useNow()
  const problem = flow.problemAt(shop)
  const xp = today && today.checkInsLeft > 0 && shop.state === 'near' ? today.next.xp : null
  return (
    <View style={styles.stack}>
      {problem && (
        <View role={problem.isCalm && 'alert'}>
          <Banner
            tone={problem.isCalm ? 'accent' : 'error'}
            icon={problem.isCalm && 'check-circle'}
            message={problem.message}
            action={problem.action}
          />
        </View>
      )}
      <Button
        label={xp === null ? t('checkIn.action.checkIn') : t('checkIn.action.checkInFor', { xp })}
        variant={xp === null ? 'outline' : 'primary'}
        icon={shop.state === 'visited' ? 'check' : undefined}
        disabled={disabled}
        onPress={() => flow.checkIn(shop)}
      />
      <Text variant="caption" center>
        {disabled ? t('checkIn.location.needed') : (problem?.hint ?? status(shop, today, now))}
      </Text>
    </View>
  )
}

const useStyles = makeStyles(({ space }) => ({ stack: { gap: space.sm } }))
