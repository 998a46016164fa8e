import { BADGE_SLOTS } from '@stamp/core/rules/inventory'
import type { Effect } from '@stamp/core/rules/items'
import { useState, type ReactElement } from 'react'
import { Banner, Button } from '../../components'
import { haptic } from '../../device/haptics'
import { t } from '../../i18n'
import { go } from '../../navigation/go'
import { act, readOnce, toast, useMe } from '../../state'
import { BadgePicker } from './BadgePicker'
import type { KnownItem } from './reads'

function UseButton({ itemId, effect }: { itemId: string; effect: Effect }): ReactElement {
  const [whyKept, setWhyKept] = useState<string>()

  async function use(): Promise<void> {
    const result = await act('POST /items/:id/use', { id: itemId }, { quiet: true })
    if (!result.ok)
      return result.code === 'offline' ? toast(result.message, 'error') : setWhyKept(result.message)
    haptic('success')
    toast(t(`inventory.powerUp.done.${effect}`))
    go.back()
  }

  return (
    <>
      {whyKept !== undefined && <Banner tone="error" message={whyKept} />}
      <Button label={t('inventory.powerUp.use')} onPress={use} />
    </>
  )
}

function ProfileButton({ item }: { item: KnownItem }): ReactElement {
  const { id: userId } = useMe()
  const [choosing, setChoosing] = useState(false)

  async function toggle(): Promise<void> {
    const shown = await readOnce('GET /users/:id/badges', { id: userId })
    if (!shown.ok) return toast(shown.message, 'error')
    const others = shown.data.items.map(({ id }) => id).filter((id) => id !== item.id)
    if (!item.onProfile && others.length === BADGE_SLOTS) return setChoosing(true)
    const result = await act('POST /me/badges', { itemIds: item.onProfile ? others : [...others, item.id] })
    if (result.ok && !item.onProfile) toast(t('inventory.badge.shown'))
  }

  return (
    <>
      <Button
        variant={item.onProfile ? 'outline' : 'primary'}
        label={t(item.onProfile ? 'inventory.badge.hide' : 'inventory.badge.show')}
        onPress={toggle}
      />
      {choosing && <BadgePicker onClose={() => setChoosing(false)} />}
    </>
  )
}

/** What an owned item of each type is for. */
export function MainAction({ item }: { item: KnownItem }): ReactElement | null {
  const { id: itemId, merchantId, effect } = item
  const draw = (): void => go.to('Draw', { itemId })
  switch (item.type) {
    case 'stamp':
      return merchantId === null ? null : (
        <Button label={t('inventory.item.seeCard')} onPress={() => go.backTo('StampCard', { merchantId })} />
      )
    case 'badge':
      return <ProfileButton item={item} />
    case 'coupon':
      return (
        <Button label={t('inventory.item.showCoupon')} onPress={() => go.replace('Coupon', { itemId })} />
      )
    case 'collectible':
      return (
        <Button
          label={t('inventory.item.seeAlbum')}
          onPress={() => go.to('Album', { merchantId: merchantId ?? undefined })}
        />
      )
    case 'mystery-box':
      return <Button label={t('inventory.item.openBox')} onPress={draw} />
    case 'gacha':
      return <Button label={t('inventory.item.play')} onPress={draw} />
    case 'consumable':
      return effect && <UseButton itemId={itemId} effect={effect} />
  }
}
