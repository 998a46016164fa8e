import { ITEM_TYPES, type ItemType } from '@stamp/core/rules/items'
import type { ReactElement } from 'react'
import { Banner, Loaded, Screen } from '../../components'
import { formatDate, t } from '../../i18n'
import { useRead } from '../../state'
import { OwnShop } from '../merchants/OwnShop'
import { draftOf } from './draft'
import { MinterForm } from './MinterForm'
import { Preview } from './Preview'

interface MinterProps {
  templateId?: string
  type?: ItemType
}

function Minter({ merchantId: id, templateId, type }: MinterProps & { merchantId: string }): ReactElement {
  const allowance = useRead('GET /merchants/:id/mint-allowance', { id })
  const template = useRead('GET /merchants/:id/templates/:templateId', templateId ? { id, templateId } : null)
  const stored = template.data

  if (stored?.retiredAt) {
    return (
      <Screen title={t('minting.fact.retired')}>
        <Preview draft={draftOf(stored)} />
        <Banner
          tone="muted"
          icon="archive"
          message={t('minting.form.retiredNote', { date: formatDate(stored.retiredAt) })}
        />
      </Screen>
    )
  }
  if (!allowance.data || (templateId && !stored)) {
    return (
      <Screen title={t(templateId ? 'minting.form.editTitle' : 'minting.items.mint')}>
        <Loaded<unknown> read={allowance.data ? template : allowance}>{() => null}</Loaded>
      </Screen>
    )
  }
  // A link's query can name any type.
  const knownType = ITEM_TYPES.find((known) => known === type) ?? 'coupon'
  return <MinterForm merchantId={id} allowance={allowance.data} type={knownType} stored={stored} />
}

export function MinterScreen(props: MinterProps): ReactElement {
  return (
    <OwnShop title={t('minting.items.mint')}>{({ id }) => <Minter merchantId={id} {...props} />}</OwnShop>
  )
}
