import type { Notice } from '@stamp/core/contract/inbox'
import type { Message } from '../../device/push'
import { itemName, t } from '../../i18n'

export function describe(message: Message | Notice): string {
  if (message.kind === 'test') return t('inbox.test')
  const item = itemName(message.item)
  if (message.kind === 'sale') {
    return t('inbox.sale', { item, net: t(`common.${message.currency}`, { amount: message.net }) })
  }
  const handle = message.fromHandle
  return handle === null ? t('inbox.giftFromNobody', { item }) : t('inbox.gift', { item, handle })
}
