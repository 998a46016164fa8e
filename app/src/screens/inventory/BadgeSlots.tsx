import type { ShownBadge } from '@stamp/core/contract/inventory'
import { BADGE_SLOTS } from '@stamp/core/rules/inventory'
import { useState, type ReactElement } from 'react'
import { View } from 'react-native'
import { Icon, Text, Touchable } from '../../components'
import { ItemArt } from '../../components/art'
import { itemName, t } from '../../i18n'
import { useMe, useRead } from '../../state'
import { makeStyles } from '../../theme'
import { BadgePicker } from './BadgePicker'

const SLOT_SIZE = 64

function Slot({ badge }: { badge: ShownBadge | undefined }): ReactElement {
  const styles = useStyles()
  return (
    <>
      <View style={[styles.ring, !badge && styles.emptyRing]}>
        {badge ? <ItemArt item={badge} size={SLOT_SIZE - 14} /> : <Icon name="plus" tone="muted" />}
      </View>
      {badge && (
        <Text variant="caption" center numberOfLines={2}>
          {itemName(badge)}
        </Text>
      )}
    </>
  )
}

/** The badges that a player shows. On their own profile, a tap chooses them. */
export function BadgeSlots({ userId }: { userId: string }): ReactElement | null {
  const styles = useStyles()
  const isMine = useMe().id === userId
  const badges = useRead('GET /users/:id/badges', { id: userId }).data?.items ?? []
  const [choosing, setChoosing] = useState(false)

  if (!isMine && badges.length === 0) return null
  return (
    <View style={styles.slots}>
      {isMine
        ? Array.from({ length: BADGE_SLOTS }, (_, slot) => (
            <Touchable
              key={slot}
              aria-label={badges[slot] ? undefined : t('inventory.badge.emptySlot')}
              onPress={() => setChoosing(true)}
              style={styles.slot}
            >
              <Slot badge={badges[slot]} />
            </Touchable>
          ))
        : badges.map((badge) => (
            <View key={badge.id} style={styles.slot}>
              <Slot badge={badge} />
            </View>
          ))}
      {choosing && <BadgePicker onClose={() => setChoosing(false)} />}
    </View>
  )
}

const useStyles = makeStyles(({ color, radius, space }) => ({
  slots: { alignSelf: 'stretch', flexDirection: 'row', justifyContent: 'center', gap: space.sm },
  slot: { flex: 1, maxWidth: 96, alignItems: 'center', gap: space.xs },
  ring: {
    width: SLOT_SIZE,
    height: SLOT_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
    borderWidth: 1,
    borderColor: color.cardOutline,
    backgroundColor: color.card,
  },
  emptyRing: { borderStyle: 'dashed', borderColor: color.muted },
}))
