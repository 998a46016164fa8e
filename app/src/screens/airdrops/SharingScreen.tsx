import type { Airdrop } from '@stamp/core/contract/airdrops'
import { AIRDROP } from '@stamp/core/rules/airdrops'
import type { ReactElement } from 'react'
import { View } from 'react-native'
import { Button, EmptyState, List, Loaded, Screen, Section, Text, Tray, ShowMore } from '../../components'
import { ItemRow } from '../../components/art'
import { formatDate, t } from '../../i18n'
import { go } from '../../navigation/go'
import { act, toast, useNow, usePagedRead } from '../../state'
import { makeStyles } from '../../theme'
import { OwnShop } from '../merchants/OwnShop'
import { SentRow } from './SentRow'

function ShareRequest({ merchantId, request }: { merchantId: string; request: Airdrop }): ReactElement {
  const styles = useStyles()
  const { id, item, quantity, endsAt, partnerVisitors } = request
  const names = { name: item.name, shop: item.merchantName ?? '' }

  async function answer(reply: 'accept' | 'decline'): Promise<void> {
    const result = await act(`POST /merchants/:id/share-requests/:airdropId/${reply}`, {
      id: merchantId,
      airdropId: id,
    })
    if (result.ok) toast(t(reply === 'accept' ? 'airdrops.sharing.accepted' : 'airdrops.sharing.declined'))
  }

  return (
    <Tray>
      <ItemRow
        item={item}
        subtitle={t(`airdrops.sharing.${partnerVisitors ?? 'ever'}`, { days: AIRDROP.recentVisitDays })}
      >
        <Text>
          {t('airdrops.sharing.request', { shop: names.shop, quantity, date: formatDate(endsAt, 'day') })}
        </Text>
      </ItemRow>
      <View style={styles.answers}>
        {(['decline', 'accept'] as const).map((reply) => (
          <Button
            key={reply}
            variant={reply === 'accept' ? 'primary' : 'outline'}
            label={t(`airdrops.sharing.${reply}`)}
            spokenLabel={t(`airdrops.sharing.${reply}Named`, names)}
            onPress={() => answer(reply)}
            style={styles.answer}
          />
        ))}
      </View>
    </Tray>
  )
}

function Sharing({ merchantId }: { merchantId: string }): ReactElement {
  const requests = usePagedRead('GET /merchants/:id/share-requests', { id: merchantId, limit: 5 })
  const own = usePagedRead('GET /merchants/:id/airdrops', { id: merchantId, audience: 'cross-promo' })
  const now = useNow()
  const header = (
    <>
      <Loaded inline read={requests}>
        {({ items }) =>
          items.length > 0 && (
            <Section title={t('airdrops.sharing.requests')}>
              {items.map((request) => (
                <ShareRequest key={request.id} merchantId={merchantId} request={request} />
              ))}
              <ShowMore read={requests} />
            </Section>
          )
        }
      </Loaded>
      {own.items.length + requests.items.length > 0 && <Section title={t('airdrops.sharing.own')} />}
    </>
  )
  return (
    <Screen
      title={t('airdrops.sharing.title')}
      scroll={false}
      footer={
        <Button icon="share-2" label={t('airdrops.sharing.compose')} onPress={() => go.to('ShareComposer')} />
      }
    >
      <List
        read={own}
        items={own.items}
        keyOf={({ id }) => id}
        renderItem={(airdrop) => <SentRow airdrop={airdrop} now={now} />}
        header={header}
        empty={
          <EmptyState
            icon="share-2"
            title={t('airdrops.sharing.empty')}
            message={t('airdrops.sharing.emptyHint')}
          />
        }
      />
    </Screen>
  )
}

export function SharingScreen(): ReactElement {
  return <OwnShop title={t('airdrops.sharing.title')}>{(shop) => <Sharing merchantId={shop.id} />}</OwnShop>
}

const useStyles = makeStyles(({ space }) => ({
  answers: { flexDirection: 'row', gap: space.sm },
  answer: { flex: 1 },
}))
