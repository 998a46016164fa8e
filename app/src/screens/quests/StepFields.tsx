import type { Branch } from '@stamp/core/contract/merchants'
import { QUEST, repeatedStep, STEP_KINDS } from '@stamp/core/rules/quests'
import type { ReactElement, ReactNode } from 'react'
import { useWatch } from 'react-hook-form'
import {
  Card,
  ChoiceField,
  IconButton,
  NumberField,
  Section,
  SwitchField,
  type AppForm,
} from '../../components'
import { refusalText, t } from '../../i18n'
import { makeStyles } from '../../theme'
import { TemplatePicker } from '../minting/TemplatePicker'
import { toStep, type QuestValues } from './quest-form'

interface StepProps {
  form: AppForm<QuestValues>
  index: number
  branches: Branch[]
}

function TargetFields({ form, index, branches }: StepProps): ReactNode {
  const { kind, any } = useWatch({ control: form.control, name: `steps.${index}` })
  if (kind === 'checkin') {
    if (branches.length < 2) return null
    const named = branches.map((branch) => ({ value: branch.id, label: branch.name }))
    return (
      <ChoiceField
        form={form}
        name={`steps.${index}.targets.checkin`}
        label={t('quests.builder.branch')}
        options={[{ value: null, label: t('quests.builder.anyBranch') }, ...named]}
      />
    )
  }
  const redeems = kind === 'redeem'
  return (
    <>
      <SwitchField
        form={form}
        name={`steps.${index}.any`}
        label={t(redeems ? 'quests.builder.anyCoupon' : 'quests.builder.anyStamp')}
      />
      {!any && (
        <TemplatePicker
          key={kind}
          form={form}
          name={`steps.${index}.targets.${kind}`}
          label={t(redeems ? 'quests.builder.coupon' : 'quests.builder.item')}
          accepts={(template) => !redeems || template.type === 'coupon'}
        />
      )}
    </>
  )
}

export function StepFields({ onRemove, ...step }: StepProps & { onRemove?: () => void }): ReactElement {
  const { form, index } = step
  const styles = useStyles()
  const number = index + 1
  const kind = useWatch({ control: form.control, name: `steps.${index}.kind` })
  const remove = onRemove && (
    <IconButton plain icon="trash-2" label={t('quests.builder.removeStep', { number })} onPress={onRemove} />
  )
  return (
    <Section title={t('quests.builder.stepNumber', { number })} action={remove}>
      <Card style={styles.fields}>
        <ChoiceField
          form={form}
          name={`steps.${index}.kind`}
          label={t('quests.builder.kind')}
          options={STEP_KINDS.map((value) => ({ value, label: t(`quests.builder.kinds.${value}`) }))}
          check={(_, { steps }) =>
            repeatedStep(steps.map(toStep)) === index ? refusalText('quest-step-repeated') : null
          }
        />
        <TargetFields {...step} />
        <NumberField
          form={form}
          name={`steps.${index}.count`}
          label={t('quests.builder.count')}
          hint={kind === 'checkin' ? t('quests.builder.checkinHint') : undefined}
          required
          {...QUEST.stepCount}
        />
      </Card>
    </Section>
  )
}

const useStyles = makeStyles(({ space }) => ({ fields: { gap: space.md } }))
