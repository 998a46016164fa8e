import type { PartyMember } from '@stamp/core/contract/party'
import type { ReceivedItem } from '@stamp/core/contract/shapes'
import { useState, type ReactElement } from 'react'
import { Button, EmptyState, Icon, Row, Screen, Section, Text, Tray } from '../../components'
import { StaleNote } from '../../components/Loaded'
import { haptic } from '../../device/haptics'
import { rankName, t } from '../../i18n'
import { go } from '../../navigation/go'
import { act, useRead } from '../../state'
import { ItemChooser } from '../market/ItemChooser'
import { ItemHeading } from '../market/ItemHeading'
import { Unavailable } from '../market/Unavailable'
import { Initial } from './Initial'

interface RecipientRowProps {
  member: PartyMember & { alreadyHeld: boolean }
  chosen: boolean
  onPress: () => void
}

function RecipientRow({ member, chosen, onPress }: RecipientRowProps): ReactElement {
  return (
    <Row
      role="radio"
      aria-checked={chosen}
      leading={<Initial handle={member.handle} />}
      title={member.handle}
      subtitle={member.alreadyHeld ? t('party.hasOne') : rankName(member.rankIndex)}
      trailing={<Icon name={chosen ? 'check-circle' : 'circle'} tone={chosen ? 'accent' : 'muted'} />}
      highlighted={chosen}
      disabled={member.alreadyHeld}
      onPress={onPress}
    />
  )
}

export function GiftScreen({ itemId, toUserId }: { itemId: string; toUserId?: string }): ReactElement {
  const [sent, setSent] = useState<{ item: ReceivedItem; handle: string }>()
  const read = useRead('GET /items/:id/recipients', sent ? null : { id: itemId })
  const [chosenId, setChosenId] = useState(toUserId)
  const title = t('party.gift')

  if (sent) {
    // The item's own screen lies behind this one, and the item is no longer the player's.
    const done = toUserId ? go.back : () => go.to('Inventory')
    return (
      <Screen title={title} onBack={done} footer={<Button label={t('common.done')} onPress={done} />}>
        <ItemHeading item={sent.item} cheer={t('party.sent', { handle: sent.handle })} />
      </Screen>
    )
  }
  if (!read.data) return <Unavailable title={title} read={read} tab="Inventory" />

  const { item, inParty, recipients } = read.data
  if (recipients.length === 0) {
    return (
      <Screen title={title}>
        <EmptyState
          icon="users"
          title={t('party.nobodyToGift')}
          message={t(inParty ? 'party.inviteFirst' : 'party.joinFirst')}
          action={{ label: t('party.open'), onPress: () => go.to('Party') }}
        />
      </Screen>
    )
  }

  const chosen = recipients.find((member) => member.id === chosenId && !member.alreadyHeld)
  async function give(): Promise<void> {
    if (!chosen) return
    const result = await act('POST /items/:id/gift', { id: itemId, toUserId: chosen.id })
    if (!result.ok) return
    haptic('success')
    setSent({ item, handle: chosen.handle })
  }
  const footer = (
    <>
      <Text variant="caption" center>
        {t('party.noTakingBack')}
      </Text>
      <Button
        icon="gift"
        label={chosen ? t('party.giveTo', { handle: chosen.handle }) : t('party.chooseMember')}
        disabled={!chosen}
        onPress={give}
      />
    </>
  )
  return (
    <Screen title={title} footer={footer} onRefresh={read.refetch}>
      <StaleNote read={read} />
      <ItemHeading item={item} />
      <Section title={t('party.whoFor')}>
        <Tray role="radiogroup" aria-label={t('party.whoFor')}>
          {recipients.map((member) => (
            <RecipientRow
              key={member.id}
              member={member}
              chosen={member === chosen}
              onPress={() => setChosenId(member.id)}
            />
          ))}
        </Tray>
      </Section>
    </Screen>
  )
}

export function ChooseGiftScreen({ toUserId }: { toUserId: string }): ReactElement {
  return (
    <ItemChooser
      title={t('party.chooseGift')}
      onChoose={(itemId) => go.replace('Gift', { itemId, toUserId })}
    />
  )
}
