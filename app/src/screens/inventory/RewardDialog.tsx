import type { ItemReward } from '@stamp/core/contract/inventory'
import type { ItemSummary } from '@stamp/core/contract/shapes'
import { useEffect, type ReactElement } from 'react'
import { View } from 'react-native'
import { Button, Dialog, Text } from '../../components'
import { ItemArt, RarityTag } from '../../components/art'
import { Confetti, PopIn, Rays } from '../../components/motion'
import { haptic } from '../../device/haptics'
import { itemName, t } from '../../i18n'
import { makeStyles } from '../../theme'
import { ProgressNotes } from '../quests/ProgressNotes'
import { openItem } from './open-item'

/** A new item, come in with some ceremony. */
export function Spotlight({ item, caption }: { item: ItemSummary; caption: string }): ReactElement {
  const styles = useStyles()
  return (
    <View style={styles.spotlight}>
      <View style={styles.stage}>
        <Rays size={240} hue={item.rarity === 'common' ? 'lime' : item.rarity} />
        <PopIn>
          <ItemArt item={item} size={150} />
        </PopIn>
        <Confetti reach={130} />
      </View>
      <RarityTag rarity={item.rarity} />
      <Text variant="title" center>
        {itemName(item)}
      </Text>
      <Text tone="muted" center>
        {caption}
      </Text>
    </View>
  )
}

interface RewardDialogProps {
  title: string
  reward: ItemReward
  onClose: () => void
}

export function RewardDialog({
  title,
  reward: { item, progress },
  onClose,
}: RewardDialogProps): ReactElement {
  useEffect(() => haptic('success'), [])

  function open(): void {
    onClose()
    openItem(item)
  }

  return (
    <Dialog
      title={title}
      onClose={onClose}
      footer={
        <>
          <Button
            label={t(item.type === 'coupon' ? 'inventory.item.showCoupon' : 'inventory.item.seeItem')}
            onPress={open}
          />
          <Button variant="quiet" label={t('inventory.reward.later')} onPress={onClose} />
        </>
      }
    >
      <Spotlight item={item} caption={t('inventory.reward.added')} />
      <ProgressNotes notes={progress} />
    </Dialog>
  )
}

const useStyles = makeStyles(({ space }) => ({
  spotlight: { alignItems: 'center', gap: space.xs },
  stage: {
    alignSelf: 'stretch',
    height: 230,
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
  },
}))
