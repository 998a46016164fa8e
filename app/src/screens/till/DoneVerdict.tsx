import type { Category } from '@stamp/core/rules/merchants'
import type { ReactElement } from 'react'
import { View } from 'react-native'
import { Button, Icon, ProgressBar } from '../../components'
import { ItemArt } from '../../components/art'
import { PopIn } from '../../components/motion'
import { t } from '../../i18n'
import { makeStyles } from '../../theme'
import { entryText, progressText } from './texts'
import type { Step } from './useTill'
import { Verdict } from './Verdict'

interface DoneVerdictProps {
  done: Extract<Step, { is: 'done' }>
  category: Category
  onClose: () => void
}

export function DoneVerdict({ done, category, onClose }: DoneVerdictProps): ReactElement {
  const styles = useStyles()
  const { entry, giveMore } = done
  const progress = entry.item.type === 'stamp' ? done.progress : undefined
  const detail = progress ? progressText(progress) : t('till.readyForNext')
  const mark = (
    <PopIn from={2}>
      <ItemArt item={entry.item} size={40} category={category} />
      <View style={styles.tick}>
        <Icon name="check" size={14} tone="onAccent" />
      </View>
    </PopIn>
  )
  return (
    <Verdict
      mark={mark}
      tone="accent"
      title={t(`till.done.${entry.kind}`)}
      subject={`\n${entryText(entry)}`}
      detail={detail}
      onClose={onClose}
    >
      {progress?.card && (
        <ProgressBar value={progress.stamps} goal={progress.card.stampsRequired} label={detail} />
      )}
      {giveMore && <Button small variant="quiet" icon="plus" label={t('till.giveMore')} onPress={giveMore} />}
    </Verdict>
  )
}

const useStyles = makeStyles(({ color, radius }) => ({
  tick: {
    position: 'absolute',
    right: -6,
    bottom: -6,
    padding: 2,
    borderRadius: radius.pill,
    borderWidth: 2,
    borderColor: color.card,
    backgroundColor: color.accentFill,
  },
}))
