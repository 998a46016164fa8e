import type { TillSetup } from '@stamp/core/contract/till'
import { ENTRY_METHODS, type EntryMethod } from '@stamp/core/rules/till'
import { useState, type ReactElement, type ReactNode } from 'react'
import {
  Banner,
  Button,
  Icon,
  Loaded,
  Section,
  Segmented,
  Spinner,
  Text,
  Tray,
  ShowMore,
} from '../../components'
import { useAwakeScreen } from '../../device/screen'
import { t } from '../../i18n'
import { go } from '../../navigation/go'
import { useIsVisible, useNow, usePagedRead } from '../../state'
import { PhotoEntry, ScanEntry, TypedEntry } from './CodeEntry'
import { CouponVerdict } from './CouponVerdict'
import { CustomerVerdict } from './CustomerVerdict'
import { DoneVerdict } from './DoneVerdict'
import { EntryRow } from './EntryRow'
import { adviceOn } from './texts'
import { useTill, type Till } from './useTill'
import { Verdict } from './Verdict'

const LOG_PAGE = 10

function Today({ setup, till }: { setup: TillSetup; till: Till }): ReactElement {
  const { branchId, category, deviceLabel } = setup
  const log = usePagedRead('GET /till/log', { branchId, limit: LOG_PAGE })
  const now = useNow()
  const isIdle = till.step.is === 'done' || till.step.is === 'ready'
  const startAfresh = isIdle ? () => till.show({ is: 'ready' }) : undefined
  return (
    <Section
      title={t('time.today')}
      action={
        deviceLabel === null && (
          <Button
            small
            variant="quiet"
            label={t('till.log.open')}
            onPress={() => go.to('TillLog', { branchId })}
          />
        )
      }
    >
      <Loaded inline read={log}>
        {({ items }) =>
          items.length === 0 ? (
            <Text tone="muted">{t('till.nothingToday')}</Text>
          ) : (
            <Tray>
              {items.map((entry) => (
                <EntryRow key={entry.id} entry={entry} now={now} category={category} onUndone={startAfresh} />
              ))}
            </Tray>
          )
        }
      </Loaded>
      <ShowMore read={log} />
    </Section>
  )
}

/** One branch's till, the same for its owner and for a staff device. */
export function TillDesk({ setup }: { setup: TillSetup }): ReactElement {
  const till = useTill(setup.branchId)
  const [method, setMethod] = useState<EntryMethod>('scan')
  const [isChoosing, setChoosing] = useState(false)
  useAwakeScreen(useIsVisible())
  const { step } = till
  const close = (): void => till.show({ is: 'ready' })

  function askToType(): void {
    setMethod('type')
    till.show({ is: 'unreadable' })
  }

  function answer(): ReactNode {
    switch (step.is) {
      case 'ready':
        return (
          <Text tone="muted" center>
            {t(`till.hint.${method}`)}
          </Text>
        )
      case 'looking':
        return <Spinner />
      case 'unreadable':
        return <Banner tone="error" icon="image" message={t('till.photo.unreadable')} />
      case 'refused':
        return (
          <Verdict
            tone="error"
            mark={<Icon name={step.retry ? 'wifi-off' : 'x-octagon'} size={32} tone="error" />}
            title={step.failure.message}
            detail={adviceOn(step.failure)}
            onClose={close}
          >
            {step.retry && <Button variant="outline" label={t('common.retry')} onPress={step.retry} />}
          </Verdict>
        )
      case 'coupon':
        return (
          <CouponVerdict
            coupon={step.coupon}
            onConfirm={() => till.confirm(step.coupon, step.method)}
            onClose={close}
          />
        )
      case 'customer':
        return (
          <CustomerVerdict
            customer={step.customer}
            setup={setup}
            onGive={(handout) => till.give(step.customer, handout)}
            onClose={close}
            isChoosing={isChoosing}
            setChoosing={setChoosing}
          />
        )
      case 'done':
        return <DoneVerdict done={step} category={setup.category} onClose={close} />
    }
  }

  const isOwner = setup.deviceLabel === null
  return (
    <>
      <Segmented
        label={t('till.method.label')}
        options={ENTRY_METHODS.map((value) => ({ value, label: t(`till.method.${value}`) }))}
        value={method}
        onChange={setMethod}
      />
      {method === 'scan' && <ScanEntry till={till} paused={isChoosing} />}
      {method === 'type' && <TypedEntry till={till} />}
      {method === 'photo' && <PhotoEntry till={till} onUnreadable={askToType} />}
      {answer()}
      {!setup.stamp && (
        <Banner
          message={t(isOwner ? 'till.noStamp.owner' : 'till.noStamp.staff')}
          action={
            isOwner ? { label: t('till.noStamp.action'), onPress: () => go.to('CardBuilder') } : undefined
          }
        />
      )}
      <Today setup={setup} till={till} />
    </>
  )
}
