import { confirm } from '../../components'
import { t } from '../../i18n'
import { act, toast } from '../../state'

/** Asks first. Resolves to whether the user or the merchant is now blocked. */
export async function confirmBlock(
  target: { userId: string } | { merchantId: string },
  name: string,
): Promise<boolean> {
  const agreed = await confirm({
    title: t('safety.blockTitle', { name }),
    message: t('userId' in target ? 'safety.blockUserEffect' : 'safety.blockShopEffect'),
    confirmLabel: t('safety.block'),
    danger: true,
  })
  if (!agreed || !(await act('POST /blocks', target)).ok) return false
  toast(t('safety.blocked', { name }))
  return true
}
