import type { Merchant } from '@stamp/core/contract/merchants'
import type { StampCard } from '@stamp/core/contract/minting'
import { STAMP_CARD } from '@stamp/core/rules/stamp-cards'
import type { ReactElement } from 'react'
import { View } from 'react-native'
import { Banner, Button, confirm, List, Loaded, Screen } from '../../components'
import { formatDate, t } from '../../i18n'
import { go } from '../../navigation/go'
import { act, usePagedRead, useRead } from '../../state'
import { OwnShop } from '../merchants/OwnShop'
import { makeStyles } from '../../theme'
import { CardPreview } from './CardPreview'
import { NewCardForm } from './NewCardForm'

async function retire({ merchantId: id, id: cardId }: StampCard): Promise<void> {
  const agreed = await confirm({
    title: t('minting.card.retireTitle'),
    message: t('minting.card.retireMessage', { days: STAMP_CARD.redeemableDaysAfterRetiring }),
    confirmLabel: t('minting.form.retireConfirm'),
    danger: true,
  })
  if (agreed) await act('POST /merchants/:id/stamp-cards/:cardId/retire', { id, cardId })
}

function RunningCard({ shop, card }: { shop: Merchant; card: StampCard }): ReactElement {
  const styles = useStyles()
  const { reward, redeemableUntil } = card
  return (
    <View style={styles.card}>
      <CardPreview shop={shop} stampsRequired={card.stampsRequired} rewardName={reward.name} />
      {redeemableUntil ? (
        <Banner
          tone="muted"
          icon="archive"
          message={t('minting.card.retiredUntil', { date: formatDate(redeemableUntil) })}
        />
      ) : (
        <Button
          small
          variant="quiet"
          icon="archive"
          label={t('minting.card.retire')}
          spokenLabel={t('minting.card.retireNamed', { name: reward.name })}
          onPress={() => retire(card)}
        />
      )}
    </View>
  )
}

function Cards({ shop, adding }: { shop: Merchant; adding: boolean }): ReactElement {
  const { id } = shop
  const allowance = useRead('GET /merchants/:id/mint-allowance', { id })
  const cards = usePagedRead('GET /merchants/:id/stamp-cards', { id })

  if (!allowance.data || !cards.data) {
    return (
      <Screen title={t('minting.items.cards')}>
        <Loaded<unknown> read={allowance.data ? cards : allowance}>{() => null}</Loaded>
      </Screen>
    )
  }
  if (adding || cards.items.length === 0) {
    return <NewCardForm shop={shop} allowance={allowance.data} onStarted={adding ? go.back : cards.refetch} />
  }

  const footer = (
    <>
      <Button variant="outline" icon="plus" label={t('minting.card.add')} onPress={() => go.to('NewCard')} />
      <Button icon="maximize" label={t('merchants.dashboard.openTill')} onPress={() => go.to('Till')} />
    </>
  )
  return (
    <Screen title={t('minting.items.cards')} scroll={false} footer={footer}>
      <List
        read={cards}
        items={cards.items}
        keyOf={(card) => card.id}
        renderItem={(card) => <RunningCard shop={shop} card={card} />}
        empty={null}
      />
    </Screen>
  )
}

/** The shop's cards, or the form for its first one. */
export function CardBuilderScreen(): ReactElement {
  return <OwnShop title={t('minting.items.cards')}>{(shop) => <Cards shop={shop} adding={false} />}</OwnShop>
}

export function NewCardScreen(): ReactElement {
  return <OwnShop title={t('minting.card.newTitle')}>{(shop) => <Cards shop={shop} adding />}</OwnShop>
}

const useStyles = makeStyles(({ space }) => ({ card: { gap: space.sm, paddingBottom: space.md } }))
