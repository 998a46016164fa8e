import type { FeedEvent } from '@stamp/core/contract/party'
import { REACTIONS, type Emoji } from '@stamp/core/rules/party'
import type { ReactElement } from 'react'
import { View } from 'react-native'
import { Card, Icon, IconButton, Text, Touchable, type IconName } from '../../components'
import { formatNumber, formatRelative, itemName, rankName, t } from '../../i18n'
import { useMe } from '../../state'
import { makeStyles } from '../../theme'

const ICONS: Record<FeedEvent['kind'], IconName> = {
  'joined-party': 'user-plus',
  'checked-in': 'map-pin',
  'ranked-up': 'chevrons-up',
  drew: 'box',
  'card-redeemed': 'check-circle',
  'quest-claimed': 'flag',
  'achievement-claimed': 'award',
  gifted: 'gift',
}

function sentenceOf(event: FeedEvent): string {
  const { handle } = event
  switch (event.kind) {
    case 'joined-party':
    case 'achievement-claimed':
      return t(`party.event.${event.kind}`, { handle })
    case 'checked-in':
      return t('party.event.checked-in', {
        handle,
        shop: event.payload.merchantName,
        count: event.payload.streakDays,
      })
    case 'ranked-up':
      return t('party.event.ranked-up', { handle, rank: rankName(event.payload.rankIndex) })
    case 'quest-claimed':
      return t('party.event.quest-claimed', { handle, title: event.payload.title })
    case 'drew':
    case 'card-redeemed':
    case 'gifted':
      return t(`party.event.${event.kind}`, {
        handle,
        item: itemName(event.payload.item),
        to: event.toHandle ?? '',
      })
  }
}

interface FeedRowProps {
  event: FeedEvent
  now: Date
  /** Shows every emoji, and not only those that someone has chosen. */
  isChoosing: boolean
  onToggleChoosing: () => void
  onReact: (emoji: Emoji | null) => Promise<void>
}

export function FeedRow({ event, now, isChoosing, onToggleChoosing, onReact }: FeedRowProps): ReactElement {
  const styles = useStyles()
  const me = useMe()
  const sentence = sentenceOf(event)
  const mine = event.reactions.find(({ userId }) => userId === me.id)?.emoji
  const tallies = REACTIONS.map((emoji) => ({
    emoji,
    count: event.reactions.filter((reaction) => reaction.emoji === emoji).length,
  })).filter(({ count }) => isChoosing || count > 0)

  return (
    <Card style={styles.card}>
      <View style={styles.story}>
        <Icon name={ICONS[event.kind]} />
        <View style={styles.words}>
          <Text variant="strong">{sentence}</Text>
          <Text variant="caption">{formatRelative(event.at, now)}</Text>
        </View>
        <IconButton
          plain
          icon={isChoosing ? 'x' : 'smile'}
          label={t('party.reactTo', { sentence })}
          onPress={onToggleChoosing}
        />
      </View>
      {tallies.length > 0 && (
        <View style={styles.reactions}>
          {tallies.map(({ emoji, count }) => (
            <Touchable
              key={emoji}
              role="checkbox"
              aria-checked={emoji === mine}
              aria-label={`${emoji} ${count}`}
              onPress={() => onReact(emoji === mine ? null : emoji)}
              style={[styles.reaction, emoji === mine && styles.mine]}
            >
              <Text variant="button">{emoji}</Text>
              {count > 0 && <Text variant="strong">{formatNumber(count)}</Text>}
            </Touchable>
          ))}
        </View>
      )}
    </Card>
  )
}

const useStyles = makeStyles(({ color, radius, size, space }) => ({
  card: { gap: space.xs, paddingVertical: space.sm, paddingRight: space.xs },
  story: { flexDirection: 'row', alignItems: 'center', gap: space.md },
  words: { flex: 1 },
  reactions: { flexDirection: 'row', flexWrap: 'wrap', gap: 6 },
  reaction: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.xs,
    minWidth: size.touch,
    minHeight: size.touch,
    paddingHorizontal: 10,
    borderRadius: radius.pill,
    borderWidth: 1,
    borderColor: color.tray,
    backgroundColor: color.tray,
  },
  mine: { borderColor: color.accent },
}))
