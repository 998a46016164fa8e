import { ITEM_TYPES, type ItemType } from '@stamp/core/rules/items'
import { useState, type ReactElement } from 'react'
import {
  Button,
  ChipRow,
  EmptyState,
  List,
  Loaded,
  ProgressBar,
  Row,
  Screen,
  Segmented,
} from '../../components'
import { ItemRow } from '../../components/art'
import { t, joinFacts } from '../../i18n'
import { go } from '../../navigation/go'
import { usePagedRead, useRead } from '../../state'
import { OwnShop, type Shop } from '../merchants/OwnShop'
import { templateLine } from './facts'

const STATUSES = ['current', 'past'] as const

function QuotaRow({ merchantId }: { merchantId: string }): ReactElement {
  const allowance = useRead('GET /merchants/:id/mint-allowance', { id: merchantId })
  const title = t('minting.items.quota')
  return (
    <Loaded read={allowance} inline>
      {({ quotaLeft, mintQuotaTotal: total }) => {
        const left = Math.max(0, quotaLeft)
        return (
          <Row
            icon="zap"
            title={title}
            subtitle={t('minting.items.quotaLeft', { left, total })}
            onPress={() => go.to('Plan')}
          >
            <ProgressBar label={title} value={left} goal={total} />
          </Row>
        )
      }}
    </Loaded>
  )
}

function Templates({ shop: { id: merchantId, category } }: { shop: Shop }): ReactElement {
  const [status, setStatus] = useState<(typeof STATUSES)[number]>('current')
  const [type, setType] = useState<ItemType>()
  const list = usePagedRead('GET /merchants/:id/templates', { id: merchantId, status, type })

  const header = (
    <>
      <QuotaRow merchantId={merchantId} />
      <Segmented
        label={t('minting.items.title')}
        options={STATUSES.map((value) => ({ value, label: t(`minting.items.${value}`) }))}
        value={status}
        onChange={setStatus}
      />
      <ChipRow
        label={t('minting.form.type')}
        options={[
          { value: undefined, label: t('common.all') },
          ...ITEM_TYPES.map((value) => ({ value, label: t(`itemTypes.${value}`) })),
        ]}
        value={type}
        onChange={setType}
      />
    </>
  )
  const startCard = { label: t('minting.card.newTitle'), onPress: () => go.to('CardBuilder') }
  const empty =
    status === 'past' ? (
      <EmptyState
        icon="archive"
        title={t('minting.items.emptyPast')}
        message={t('minting.items.emptyPastHint')}
      />
    ) : (
      <EmptyState
        icon="package"
        title={t('minting.items.empty')}
        message={t(type ? `minting.typeHint.${type}` : 'minting.items.emptyHint')}
        action={type ? undefined : startCard}
      />
    )

  return (
    <Screen
      title={t('minting.items.title')}
      scroll={false}
      footer={
        <Button icon="plus" label={t('minting.items.mint')} onPress={() => go.to('Minter', { type })} />
      }
    >
      <List
        read={list}
        items={list.items}
        keyOf={(template) => template.id}
        header={header}
        empty={empty}
        renderItem={(template) => (
          <ItemRow
            item={template}
            category={category}
            subtitle={joinFacts(
              templateLine(template),
              status === 'current' && template.onOffer && t('minting.fact.onOffer'),
            )}
            onPress={() => go.to('Minter', { templateId: template.id })}
          />
        )}
      />
    </Screen>
  )
}

export function TemplatesScreen(): ReactElement {
  return <OwnShop title={t('minting.items.title')}>{(shop) => <Templates shop={shop} />}</OwnShop>
}
