import type { Partner } from '@stamp/core/contract/airdrops'
import type { Pin } from '@stamp/core/contract/check-in'
import { LIMITS } from '@stamp/core/rules/limits'
import { useState, type ReactElement, type ReactNode } from 'react'
import { Dialog, Loaded, Row, SearchField, Text } from '../../components'
import { ShopLogo } from '../../components/art'
import { t } from '../../i18n'
import { useRead } from '../../state'
import type { Shop } from '../merchants/OwnShop'

const NEIGHBOURS_SHOWN = 8

export function PartnerRow({ partner, onPress }: { partner: Partner; onPress: () => void }): ReactElement {
  const { name, city, category, logoUrl } = partner
  return (
    <Row
      leading={<ShopLogo logoUrl={logoUrl} category={category} size={40} />}
      title={name}
      subtitle={city}
      onPress={onPress}
    />
  )
}

function neighboursOf(shop: Shop, pins: Pin[]): Partner[] {
  const others = pins.filter((pin) => pin.merchantId !== shop.id)
  const byShop = new Map(
    others.map((pin) => [pin.merchantId, { ...pin, id: pin.merchantId, name: pin.merchantName }]),
  )
  return [...byShop.values()].slice(0, NEIGHBOURS_SHOWN)
}

interface PartnerDialogProps {
  shop: Shop
  onPick: (partner: Partner) => void
  onClose: () => void
}

/** Suggests the shops near the owner's first branch until a name is typed. */
export function PartnerDialog({ shop, onPick, onClose }: PartnerDialogProps): ReactElement {
  const [typed, setTyped] = useState('')
  const search = typed.trim().slice(0, LIMITS.name)
  const [home] = shop.branches
  const found = useRead('GET /merchants/:id/partners', search ? { id: shop.id, search } : null, {
    keepPrevious: true,
  })
  const nearby = useRead('GET /branches/nearby', home ? { lat: home.lat, lng: home.lng } : null)

  function rows(partners: Partner[], none: string): ReactNode {
    if (partners.length === 0) return <Text tone="muted">{none}</Text>
    return partners.map((partner) => (
      <PartnerRow
        key={partner.id}
        partner={partner}
        onPress={() => {
          onPick(partner)
          onClose()
        }}
      />
    ))
  }

  return (
    <Dialog title={t('airdrops.sharing.partner')} onClose={onClose}>
      <SearchField label={t('airdrops.sharing.search')} value={typed} onChange={setTyped} />
      {search !== '' && (
        <Loaded inline read={found}>
          {({ items }) => rows(items, t('airdrops.sharing.noMatch'))}
        </Loaded>
      )}
      {search === '' && home && (
        <>
          <Text variant="strong">{t('airdrops.sharing.nearby')}</Text>
          <Loaded inline read={nearby}>
            {({ items }) => rows(neighboursOf(shop, items), t('airdrops.sharing.noneNearby'))}
          </Loaded>
        </>
      )}
    </Dialog>
  )
}
