import type { Unit } from '@stamp/core/contract/inventory'
import { spacedCode } from '@stamp/core/rules/codes'
import { hasExpired } from '@stamp/core/rules/items'
import { setStringAsync } from 'expo-clipboard'
import { useEffect, useRef, type ReactElement } from 'react'
import { View } from 'react-native'
import { Button, Icon, IconButton, Row, Screen, Text } from '../../components'
import { PopIn } from '../../components/motion'
import { Paper, QR_SIZE } from '../../components/Paper'
import { QrCode } from '../../components/QrCode'
import { haptic } from '../../device/haptics'
import { useBrightScreen } from '../../device/screen'
import { t } from '../../i18n'
import { go } from '../../navigation/go'
import { serverNow, toast, useIsVisible } from '../../state'
import { makeStyles } from '../../theme'
import { issuerName } from './captions'
import { ExpiryRow, ItemTexts, LoadedItem, SharingButtons, SharingNote } from './item-parts'
import { useItem, type KnownItem } from './reads'
import { Story } from './Story'

const show = (unit: Unit | undefined): void => unit && go.setParams<'Coupon'>({ itemId: unit.id })

function spendable({ others }: KnownItem): Unit[] {
  return others.filter((unit) => !hasExpired(unit, serverNow()))
}

function Code({ code }: { code: string }): ReactElement {
  const styles = useStyles()
  useBrightScreen(useIsVisible())

  async function copy(): Promise<void> {
    if (await setStringAsync(code)) toast(t('inventory.coupon.copied'))
  }

  return (
    <>
      <QrCode value={code} size={QR_SIZE} label={t('inventory.coupon.qr', { code: [...code].join(' ') })} />
      <View style={styles.code}>
        <Text variant="code" selectable center>
          {spacedCode(code)}
        </Text>
        <IconButton plain icon="copy" label={t('inventory.coupon.copy')} onPress={copy} />
      </View>
    </>
  )
}

/** Takes the code's place, like a rubber stamp across the coupon. */
function Cancellation({ state }: Pick<KnownItem, 'state'>): ReactElement {
  const styles = useStyles()
  const tone = state === 'redeemed' ? 'accent' : 'muted'
  return (
    <View role="status" aria-live="polite" style={styles.blank}>
      <PopIn from={2}>
        <View style={[styles.mark, styles[tone]]}>
          <Icon name={state === 'redeemed' ? 'check-circle' : 'slash'} size={44} tone={tone} />
          <Text variant="name" tone={tone} center>
            {t(`inventory.state.${state}`)}
          </Text>
        </View>
      </PopIn>
    </View>
  )
}

/** With no signal a spent coupon cannot turn by itself, so the player can step to the next. */
function Pager({ item }: { item: KnownItem }): ReactElement | null {
  const styles = useStyles()
  const orderOf = ({ expiresAt, id }: Unit): string => `${expiresAt ?? 'never'} ${id}`
  const units = [item, ...spendable(item)].sort((a, b) => (orderOf(a) < orderOf(b) ? -1 : 1))
  const place = units.indexOf(item)
  if (units.length === 1) return null
  return (
    <View style={styles.pager}>
      <IconButton
        icon="chevron-left"
        label={t('inventory.coupon.previous')}
        disabled={place === 0}
        onPress={() => show(units[place - 1])}
      />
      <Text variant="strong" center style={styles.place}>
        {t('inventory.coupon.place', { place: place + 1, count: item.count })}
      </Text>
      <IconButton
        icon="chevron-right"
        label={t('inventory.coupon.next')}
        disabled={place === units.length - 1}
        onPress={() => show(units[place + 1])}
      />
    </View>
  )
}

function Coupon({ item }: { item: KnownItem }): ReactElement {
  const { state, code } = item
  const stateBefore = useRef(state)
  useEffect(() => {
    if (state === 'redeemed' && stateBefore.current === 'owned') haptic('success')
    stateBefore.current = state
  }, [state])

  return (
    <>
      <Paper title={item.name} caption={t('inventory.coupon.where', { shop: issuerName(item) })}>
        {state === 'owned' && code ? <Code code={code} /> : <Cancellation state={state} />}
      </Paper>
      {state === 'owned' && <Pager item={item} />}
      <ItemTexts item={item} />
      <ExpiryRow item={item} />
      {state === 'owned' && item.expiresAt === null && (
        <Row icon="clock" title={t('inventory.coupon.noExpiry')} subtitle={t('inventory.coupon.oneUse')} />
      )}
      <SharingNote item={item} />
      <Story events={item.story} />
    </>
  )
}

function Actions({ item }: { item: KnownItem }): ReactElement {
  const [next] = spendable(item)
  if (item.state === 'owned' || item.state === 'listed') return <SharingButtons item={item} />
  if (!next) return <Button label={t('common.done')} onPress={go.back} />
  return <Button label={t('inventory.coupon.nextLeft', { count: item.count })} onPress={() => show(next)} />
}

export function CouponScreen({ itemId }: { itemId: string }): ReactElement {
  const read = useItem(itemId)
  return (
    <Screen
      title={t('itemType.coupon')}
      action={
        read.data && (
          <IconButton
            icon="info"
            label={t('inventory.coupon.details')}
            onPress={() => go.replace('Item', { itemId })}
          />
        )
      }
      footer={read.data && <Actions item={read.data} />}
      onRefresh={read.refetch}
    >
      <LoadedItem read={read}>{(item) => <Coupon key={item.id} item={item} />}</LoadedItem>
    </Screen>
  )
}

const useStyles = makeStyles(({ color, radius, space }) => ({
  code: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', justifyContent: 'center' },
  blank: { minHeight: QR_SIZE, justifyContent: 'center' },
  mark: {
    alignItems: 'center',
    gap: space.sm,
    padding: space.xl,
    borderRadius: radius.tray,
    borderWidth: 4,
    transform: [{ rotate: '-8deg' }],
  },
  accent: { borderColor: color.accent },
  muted: { borderColor: color.muted },
  pager: { flexDirection: 'row', alignItems: 'center', gap: space.sm },
  place: { flex: 1 },
}))
