import type { ReactElement } from 'react'
import { Card, Text } from '../../components'
import { t } from '../../i18n'
import { CheckInButton } from './CheckInButton'
import { Moment } from './moment/Moment'
import { openShops, useSurroundings } from './surroundings'
import { useCheckIn } from './useCheckIn'

interface CheckInOfferProps {
  merchantId: string
  /** Called once the player has closed the result. */
  onDone?: () => void
}

/** A one-tap check-in, shown only while the player stands at this merchant and can make one. */
export function CheckInOffer({ merchantId, onDone }: CheckInOfferProps): ReactElement {
  const around = useSurroundings()
  const flow = useCheckIn(around.today)
  const shop = openShops(around).find((open) => open.merchantId === merchantId)

  function close(): void {
    flow.dismiss()
    onDone?.()
  }

  return (
    <>
      {shop && (
        <Card>
          <Text variant="strong">{t('checkIn.action.offerTitle', { name: shop.merchantName })}</Text>
          <Text variant="caption">{t('checkIn.action.offerHint')}</Text>
          <CheckInButton shop={shop} today={around.today} flow={flow} />
        </Card>
      )}
      {flow.success && <Moment {...flow.success} onClose={close} />}
    </>
  )
}
