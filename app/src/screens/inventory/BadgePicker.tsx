import { BADGE_SLOTS } from '@stamp/core/rules/inventory'
import { useState, type ReactElement } from 'react'
import { Button, Dialog, Icon, Loaded, Text } from '../../components'
import { ItemRow } from '../../components/art'
import { t } from '../../i18n'
import { act, toast, useMe, usePagedRead, useRead } from '../../state'
import { issuerName } from './captions'

export function BadgePicker({ onClose }: { onClose: () => void }): ReactElement {
  const shown = useRead('GET /users/:id/badges', { id: useMe().id })
  const held = usePagedRead('GET /inventory', { type: 'badge', sort: 'rarity', limit: 20 })
  const [picked, setPicked] = useState<string[]>()
  const chosen = picked ?? shown.data?.items.map((badge) => badge.id) ?? []
  const badges = held.items.filter((badge) => badge.state === 'owned')

  function toggle(id: string): void {
    if (chosen.includes(id)) setPicked(chosen.filter((other) => other !== id))
    else if (chosen.length < BADGE_SLOTS) setPicked([...chosen, id])
    else toast(t('inventory.badge.full', { count: BADGE_SLOTS }), 'error')
  }

  async function save(): Promise<void> {
    if ((await act('POST /me/badges', { itemIds: chosen })).ok) onClose()
  }

  return (
    <Dialog
      title={t('inventory.badge.choose')}
      onClose={onClose}
      footer={badges.length > 0 && <Button label={t('common.save')} disabled={!picked} onPress={save} />}
    >
      <Loaded read={shown.data ? held : { ...shown, data: undefined }}>
        {() => (
          <Text tone="muted">
            {badges.length > 0
              ? t('inventory.badge.chooseHint', { count: BADGE_SLOTS })
              : t('inventory.badge.none')}
          </Text>
        )}
      </Loaded>
      {shown.data &&
        badges.map((badge) => {
          const isChosen = chosen.includes(badge.id)
          return (
            <ItemRow
              key={badge.id}
              role="checkbox"
              aria-checked={isChosen}
              item={badge}
              subtitle={issuerName(badge)}
              highlighted={isChosen}
              trailing={
                <Icon name={isChosen ? 'check-circle' : 'circle'} tone={isChosen ? 'accent' : 'muted'} />
              }
              onPress={() => toggle(badge.id)}
            />
          )
        })}
      {held.hasMore && <Button variant="quiet" label={t('inventory.badge.more')} onPress={held.loadMore} />}
    </Dialog>
  )
}
