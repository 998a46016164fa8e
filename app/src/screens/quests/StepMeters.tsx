import type { Quest } from '@stamp/core/contract/quests'
import type { ReactNode } from 'react'
import { Text } from '../../components'
import { Meter } from './Meter'
import { stepText } from './wording'

export function StepMeters({ quest }: { quest: Quest }): ReactNode {
  return quest.steps.map((step, index) => (
    <Meter key={index} label={stepText(step)} value={quest.stepCounts[index] ?? 0} goal={step.count}>
      <Text>{stepText(step)}</Text>
    </Meter>
  ))
}
