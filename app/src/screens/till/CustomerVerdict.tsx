import type { ItemSummary } from '@stamp/core/contract/shapes'
import type { FoundProfile, TillSetup } from '@stamp/core/contract/till'
import { maxQuantity, TILL } from '@stamp/core/rules/till'
import { useState, type ReactElement } from 'react'
import { Banner, Button, Input, ProgressBar, Stepper } from '../../components'
import { ItemRow, StampSeal } from '../../components/art'
import { t } from '../../i18n'
import type { Failure } from '../../state'
import { UpgradeBanner } from '../billing/UpgradeBanner'
import { ItemChooser } from './ItemChooser'
import { progressText, unitsText } from './texts'
import type { Handout } from './useTill'
import { Verdict } from './Verdict'

interface CustomerVerdictProps {
  customer: FoundProfile
  setup: TillSetup
  onGive: (handout: Handout) => Promise<Failure | undefined>
  onClose: () => void
  isChoosing: boolean
  setChoosing: (choosing: boolean) => void
}

export function CustomerVerdict(props: CustomerVerdictProps): ReactElement {
  const { customer, setup, onGive, onClose, isChoosing, setChoosing } = props
  const [chosen, setChosen] = useState<ItemSummary>()
  const [quantity, setQuantity] = useState(1)
  const [note, setNote] = useState('')
  const [failure, setFailure] = useState<Failure>()
  const item = chosen ?? setup.stamp
  const { card, stamps } = customer

  function choose(next: ItemSummary): void {
    setChosen(next.templateId === setup.stamp?.templateId ? undefined : next)
    setQuantity(1)
    setNote('')
    setFailure(undefined)
    setChoosing(false)
  }

  const isOwner = setup.deviceLabel === null
  return (
    <Verdict
      mark={<StampSeal size={40} category={setup.category} />}
      title={`@${customer.handle}`}
      detail={progressText(customer)}
      onClose={onClose}
    >
      {card && <ProgressBar value={stamps} goal={card.stampsRequired} label={progressText(customer)} />}
      {!chosen && customer.justServed && <Banner icon="clock" message={t('till.justServed')} />}
      {chosen && <ItemRow item={chosen} category={setup.category} subtitle={t(`itemType.${chosen.type}`)} />}
      {item?.type === 'stamp' && customer.doubleStamps && (
        <Banner icon="zap" message={t('till.doubleStamps')} />
      )}
      {item && maxQuantity(item.type) > 1 && (
        <Stepper
          label={t('till.quantity')}
          value={quantity}
          min={1}
          max={maxQuantity(item.type)}
          onChange={setQuantity}
        />
      )}
      {item?.type === 'badge' && (
        <Input
          label={t('till.note')}
          placeholder={t('till.note')}
          value={note}
          onChangeText={setNote}
          maxLength={TILL.noteLength}
        />
      )}
      {failure?.code === 'quota-spent' ? (
        <UpgradeBanner reason={t('till.quotaSpent')} canUpgrade={isOwner} />
      ) : (
        failure && (
          <Banner
            tone="error"
            message={failure.code === 'already-held' ? t('till.alreadyHeld') : failure.message}
          />
        )
      )}
      {item && (
        <Button
          label={
            item.type === 'stamp' && quantity === 1
              ? t('till.giveStamp')
              : t('till.give', { what: unitsText(item, quantity) })
          }
          onPress={async () => setFailure(await onGive({ templateId: item.templateId, quantity, note }))}
        />
      )}
      <Button
        small
        variant="quiet"
        icon="gift"
        label={t('till.otherItem')}
        onPress={() => setChoosing(true)}
      />
      {isChoosing && <ItemChooser setup={setup} onChoose={choose} onClose={() => setChoosing(false)} />}
    </Verdict>
  )
}
