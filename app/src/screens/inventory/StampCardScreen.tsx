import type { Card, ItemReward, StampBook } from '@stamp/core/contract/inventory'
import { leadingCard } from '@stamp/core/rules/inventory'
import { useState, type ReactElement } from 'react'
import { Banner, Button, ChipRow, IconButton, Loaded, Row, Screen, Text } from '../../components'
import { ItemRow, StampSeal } from '../../components/art'
import { formatDate, t, joinFacts } from '../../i18n'
import { go } from '../../navigation/go'
import { act, useRead } from '../../state'
import { CheckInOffer } from '../check-in/CheckInOffer'
import { openItem } from './open-item'
import { useStampBook } from './reads'
import { RewardDialog } from './RewardDialog'
import { StampCardFace } from './StampCardFace'
import { StampHistory } from './StampHistory'

/** By how many the stamps last rose while this screen was open. */
function useLanding(stamps: number): number {
  const [seen, setSeen] = useState({ stamps, landing: 0 })
  if (stamps !== seen.stamps) setSeen({ stamps, landing: Math.max(0, stamps - seen.stamps) })
  return seen.landing
}

function RedeemButton({
  card,
  stamps,
  onRedeemed,
}: {
  card: Card
  stamps: number
  onRedeemed: (reward: ItemReward) => void
}): ReactElement {
  const missing = card.stampsRequired - stamps

  async function redeem(): Promise<void> {
    const result = await act('POST /stamp-cards/:id/redeem', { id: card.id })
    if (result.ok) onRedeemed(result.data)
  }

  return (
    <Button
      label={missing > 0 ? t('inventory.card.needed', { count: missing }) : t('inventory.card.redeem')}
      disabled={missing > 0}
      onPress={redeem}
    />
  )
}

function Book({
  book: { shop, stamps, cards },
  cardId,
}: {
  book: StampBook
  cardId: string | undefined
}): ReactElement {
  const merchantId = shop.id
  const [reward, setReward] = useState<ItemReward>()
  const landing = useLanding(stamps)
  const doubledAt = useRead('GET /inventory/overview').data?.powerUps.doubleStampsAt
  const held = useRead('GET /inventory', { type: 'stamp', merchantId, limit: 2 }).data?.items
  const stamp = held?.find(({ state }) => state === 'owned') ?? held?.[0]
  const card = cards.find(({ id }) => id === cardId) ?? leadingCard(cards, stamps)
  const spare = card ? stamps - card.stampsRequired : -1
  const redeem = card && <RedeemButton card={card} stamps={stamps} onRedeemed={setReward} />

  return (
    <>
      {cards.length > 1 && (
        <ChipRow
          label={t('inventory.card.choose')}
          options={cards.map((each) => ({
            value: each.id,
            label: joinFacts(each.reward.name, String(each.stampsRequired)),
          }))}
          value={card?.id}
          onChange={(id) => go.setParams<'StampCard'>({ cardId: id })}
        />
      )}
      {card ? (
        <>
          <StampCardFace shop={shop} stamps={stamps} stampsRequired={card.stampsRequired} landing={landing} />
          {spare > 0 && (
            <Text tone="muted" center>
              {t('inventory.card.spare', { count: spare })}
            </Text>
          )}
          <ItemRow
            item={card.reward}
            subtitle={t('inventory.card.rewardFor', { count: card.stampsRequired })}
          />
        </>
      ) : (
        <>
          <Row
            leading={<StampSeal size={44} category={shop.category} />}
            title={shop.name}
            value={t('inventory.card.stamps', { count: stamps })}
          />
          <Banner tone="muted" message={t('inventory.card.none')} />
        </>
      )}
      {card?.endsAt && (
        <Banner icon="clock" message={t('inventory.card.retired', { date: formatDate(card.endsAt) })} />
      )}
      {doubledAt?.some(({ id }) => id === merchantId) && (
        <Banner icon="zap" message={t('inventory.powerUp.doubledHere')} />
      )}
      {spare >= 0 && redeem}
      <Button
        variant={spare >= 0 ? 'outline' : 'primary'}
        label={t('inventory.card.getStamp')}
        onPress={() => go.to('ProfileCode', { merchantId })}
      />
      {spare < 0 && redeem}
      {landing > 0 && <CheckInOffer merchantId={merchantId} />}
      <StampHistory merchantId={merchantId} />
      {stamp && (
        <Row
          icon="layers"
          title={t('inventory.card.oneStamp')}
          subtitle={t('inventory.card.oneStampHint')}
          onPress={() => openItem(stamp)}
        />
      )}
      {reward && (
        <RewardDialog
          title={t('inventory.card.complete')}
          reward={reward}
          onClose={() => setReward(undefined)}
        />
      )}
    </>
  )
}

export function StampCardScreen({
  merchantId,
  cardId,
}: {
  merchantId: string
  cardId?: string
}): ReactElement {
  const read = useStampBook(merchantId)
  return (
    <Screen
      title={t('inventory.card.title')}
      action={
        <IconButton
          icon="map-pin"
          label={t('inventory.item.visitShop')}
          onPress={() => go.to('Merchant', { merchantId })}
        />
      }
      onRefresh={read.refetch}
    >
      <Loaded read={read}>{(book) => <Book key={merchantId} book={book} cardId={cardId} />}</Loaded>
    </Screen>
  )
}
