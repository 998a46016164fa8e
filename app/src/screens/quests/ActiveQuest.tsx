import type { Quest } from '@stamp/core/contract/quests'
import type { ReactElement } from 'react'
import { View } from 'react-native'
import { Button, Card, Icon, Text, Touchable } from '../../components'
import { ItemArt, ShopLogo } from '../../components/art'
import { itemName, t, joinFacts } from '../../i18n'
import { go } from '../../navigation/go'
import { useMe } from '../../state'
import { makeStyles } from '../../theme'
import { shortfalls } from './reward-notes'
import { StepMeters } from './StepMeters'
import { endText, xpText } from './wording'

interface ActiveQuestProps {
  quest: Quest
  onClaim: (quest: Quest) => Promise<void>
}

export function ActiveQuest({ quest, onClaim }: ActiveQuestProps): ReactElement {
  const styles = useStyles()
  const { merchantId } = useMe()
  const { shop, title, reward } = quest
  const isReady = quest.state === 'completed'
  return (
    <Card highlighted={isReady} style={styles.card}>
      <Touchable style={styles.line} onPress={() => go.to('Quest', { questId: quest.id })}>
        <ShopLogo logoUrl={shop.logoUrl} category={shop.category} />
        <View style={styles.grow}>
          <Text variant="button">{title}</Text>
          <Text variant="caption">{joinFacts(shop.name, !isReady && endText(quest))}</Text>
        </View>
        <Icon name="chevron-right" tone="muted" />
      </Touchable>
      {(isReady || !quest.ended) && (
        <>
          <StepMeters quest={quest} />
          <View style={styles.line}>
            <ItemArt item={reward} size={28} />
            <Text variant="strong" style={styles.grow}>
              {itemName(reward)}
            </Text>
            <Text variant="strong" tone="accent">
              {xpText(quest.payableXp)}
            </Text>
          </View>
        </>
      )}
      {shortfalls(quest, merchantId).map((note) => (
        <Text key={note} variant="caption">
          {note}
        </Text>
      ))}
      {isReady && (
        <Button
          label={t('quests.claim')}
          spokenLabel={t('quests.claimNamed', { title })}
          onPress={() => onClaim(quest)}
        />
      )}
    </Card>
  )
}

const useStyles = makeStyles(({ space }) => ({
  card: { gap: space.md },
  line: { flexDirection: 'row', alignItems: 'center', gap: space.md },
  grow: { flex: 1 },
}))
