import type { Quest } from '@stamp/core/contract/quests'
import type { PaidReward } from '@stamp/core/contract/shapes'
import { useState, type ReactElement, type ReactNode } from 'react'
import { Button, Dialog, Text } from '../../components'
import { ItemRow } from '../../components/art'
import { haptic } from '../../device/haptics'
import { t } from '../../i18n'
import { go } from '../../navigation/go'
import { act } from '../../state'
import { xpText } from './wording'

interface Paid extends PaidReward {
  title: string
}

function PaidDialog({ paid, onClose }: { paid: Paid; onClose: () => void }): ReactElement {
  const [item] = paid.items
  function openItem(itemId: string): void {
    onClose()
    go.to('Item', { itemId })
  }
  const footer = (
    <>
      {item && <Button label={t('quests.seeItem')} onPress={() => openItem(item.id)} />}
      <Button variant={item ? 'outline' : 'primary'} label={t('common.done')} onPress={onClose} />
    </>
  )
  return (
    <Dialog title={t('quests.complete')} onClose={onClose} footer={footer}>
      <Text tone="muted">{paid.title}</Text>
      {paid.xp > 0 && (
        <Text variant="figure" tone="accent">
          {xpText(paid.xp)}
        </Text>
      )}
      {item ? (
        <ItemRow item={item} subtitle={item.merchantName ?? undefined} />
      ) : (
        <Text>{t('quests.noItem')}</Text>
      )}
    </Dialog>
  )
}

/** The screen holds the result, since the quest's own card is gone once it is claimed. */
export function useClaim(): { claim: (quest: Quest) => Promise<void>; paidDialog: ReactNode } {
  const [paid, setPaid] = useState<Paid>()
  async function claim({ id, title }: Quest): Promise<void> {
    const result = await act('POST /quests/:id/claim', { id })
    if (!result.ok) return
    haptic('success')
    setPaid({ ...result.data, title })
  }
  return { claim, paidDialog: paid && <PaidDialog paid={paid} onClose={() => setPaid(undefined)} /> }
}
