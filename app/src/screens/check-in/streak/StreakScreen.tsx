import type { Standing } from '@stamp/core/contract/check-in'
import { MAX_ARMED_FREEZES } from '@stamp/core/rules/bonuses'
import type { ReactElement } from 'react'
import { View } from 'react-native'
import { Banner, Button, Card, Figure, Loaded, Row, Screen, Text, Tray } from '../../../components'
import { Flame } from '../../../components/art'
import { formatDistance, formatNumber, itemName, t, zonePlace } from '../../../i18n'
import { go } from '../../../navigation/go'
import { useNow } from '../../../state'
import { makeStyles } from '../../../theme'
import { PrizeArt } from '../PrizeArt'
import { ReminderRows } from '../reminder/ReminderRows'
import { useSurroundings, type Shop } from '../surroundings'
import { useHeldFreeze } from '../useHeldFreeze'
import { WeekStrip } from '../WeekStrip'
import { lostNotice, platformItem, timeUntil } from '../words'
import { BonusLadder } from './BonusLadder'
import { Calendar } from './Calendar'
import { NextRewards } from './NextRewards'

function NextShopButton({ shop }: { shop: Shop | undefined }): ReactElement {
  const label =
    shop?.distanceM == null
      ? t('checkIn.streak.findShop')
      : t('checkIn.streak.nearest', { name: shop.merchantName, distance: formatDistance(shop.distanceM) })
  return <Button label={label} onPress={() => go.to('Map', { branchId: shop?.id })} />
}

function StreakCard({ standing, shops }: { standing: Standing; shops: Shop[] }): ReactElement {
  const styles = useStyles()
  const now = useNow()
  const { streakDays: count, checkedInToday, endsAt, timeZone } = standing
  const deadline = { span: timeUntil(endsAt, now), zone: zonePlace(timeZone) }
  return (
    <Card style={styles.card}>
      <View style={styles.head}>
        <Flame size={48} lit={count > 0} />
        <View style={styles.texts}>
          <Text variant="figure" tone={count > 0 ? 'accent' : 'text'}>
            {count > 0
              ? t('time.days', { count })
              : t(standing.lost ? 'checkIn.streak.restart' : 'checkIn.streak.none')}
          </Text>
          <Text variant="caption">
            {t(checkedInToday ? 'checkIn.streak.counted' : 'checkIn.streak.endsIn', deadline)}
          </Text>
        </View>
      </View>
      <WeekStrip week={standing.week} today={standing.today} />
      {standing.checkInsLeft > 0 && <NextShopButton shop={shops.find(({ state }) => state !== 'visited')} />}
    </Card>
  )
}

function PowerUpRows({ canArmFreeze, doubleXpArmed, extraCheckIn }: Standing): ReactElement {
  const arm = useHeldFreeze(canArmFreeze)
  const active = (key: 'double-xp' | 'extra-check-in', subtitle: string): ReactElement => (
    <Row title={itemName(platformItem(key))} subtitle={subtitle} leading={<PrizeArt prize={key} />} />
  )
  return (
    <>
      {arm && (
        <Row
          title={t('checkIn.streak.heldFreeze')}
          subtitle={t('checkIn.streak.heldFreezeHint')}
          leading={<PrizeArt prize="streak-freeze" />}
          action={<Button small variant="outline" label={t('checkIn.streak.arm')} onPress={arm} />}
        />
      )}
      {doubleXpArmed && active('double-xp', t('checkIn.streak.doubled'))}
      {extraCheckIn && active('extra-check-in', t('checkIn.streak.extra'))}
    </>
  )
}

export function StreakScreen(): ReactElement {
  const { streak, shops } = useSurroundings()
  const ended = streak.data && lostNotice(streak.data)
  return (
    <Screen title={t('checkIn.streak.title')} onRefresh={streak.refetch}>
      <Loaded read={streak}>
        {(standing) => (
          <>
            {ended && <Banner icon="sunrise" message={ended} />}
            <StreakCard standing={standing} shops={shops} />
            <Tray across>
              <Figure value={formatNumber(standing.best)} label={t('checkIn.streak.best')} />
              <Figure value={formatNumber(standing.totalDays)} label={t('checkIn.streak.total')} />
              <Figure
                value={`${standing.freezesReady} / ${MAX_ARMED_FREEZES}`}
                label={t('checkIn.streak.freezes')}
              />
            </Tray>
            <PowerUpRows {...standing} />
            <Calendar key={standing.today} standing={standing} />
            <NextRewards {...standing} />
            <BonusLadder {...standing} />
            <ReminderRows />
            <Row icon="clock" title={t('checkIn.streak.history')} onPress={() => go.to('CheckInHistory')} />
            <Row
              icon="help-circle"
              title={t('checkIn.streak.rules')}
              subtitle={t('checkIn.streak.rulesText')}
            />
          </>
        )}
      </Loaded>
    </Screen>
  )
}

const useStyles = makeStyles(({ space }) => ({
  card: { gap: 10 },
  head: { flexDirection: 'row', alignItems: 'center', gap: space.sm },
  texts: { flex: 1 },
}))
