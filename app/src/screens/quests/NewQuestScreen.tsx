import { LIMITS } from '@stamp/core/rules/limits'
import { QUEST, STEP_KINDS } from '@stamp/core/rules/quests'
import type { ReactElement } from 'react'
import { useFieldArray } from 'react-hook-form'
import { Button, Loaded, NumberField, Screen, Section, TextField, useAppForm } from '../../components'
import { t } from '../../i18n'
import { go } from '../../navigation/go'
import { act, toast, useRead } from '../../state'
import { OwnShop, type Shop } from '../merchants/OwnShop'
import { DateField } from '../minting/DateField'
import { TemplatePicker } from '../minting/TemplatePicker'
import { formField, newStep, toStep, type QuestValues } from './quest-form'
import { StepFields } from './StepFields'

const SUGGESTED = { checkIns: 3, xp: 50 }

function QuestForm({ shop: { id, branches } }: { shop: Shop }): ReactElement {
  const allowance = useRead('GET /merchants/:id/mint-allowance', { id })
  const form = useAppForm<QuestValues>({
    title: '',
    steps: [{ ...newStep('checkin'), count: SUGGESTED.checkIns }],
    rewardTemplateId: null,
    xp: SUGGESTED.xp,
    endsAt: '',
  })
  const steps = useFieldArray({ control: form.control, name: 'steps' })

  function addStep(): void {
    const used = form.getValues('steps').map((step) => step.kind)
    steps.append(newStep(STEP_KINDS.find((kind) => !used.includes(kind)) ?? 'collect'), {
      shouldFocus: false,
    })
  }

  const start = form.submit(async (values) => {
    const { title, rewardTemplateId, xp, endsAt } = values
    if (rewardTemplateId === null || xp === null) return undefined
    const quest = { id, title, steps: values.steps.map(toStep), rewardTemplateId, xp, endsAt: endsAt || null }
    const result = await act('POST /merchants/:id/quests', quest, { quiet: true })
    if (!result.ok) {
      const field = formField(String(result.details.field ?? ''), values.steps)
      return { ...result, details: { ...result.details, field } }
    }
    toast(t('quests.builder.started', { title: result.data.title }))
    go.back()
    return result
  })

  return (
    <Screen
      title={t('quests.builder.add')}
      intro={t('quests.builder.intro')}
      form={form}
      footer={<Button label={t('quests.builder.start')} onPress={start} />}
    >
      <TextField form={form} name="title" label={t('quests.builder.name')} required max={LIMITS.name} />
      {steps.fields.map((field, index) => (
        <StepFields
          key={field.id}
          form={form}
          index={index}
          branches={branches}
          onRemove={steps.fields.length > 1 ? () => steps.remove(index) : undefined}
        />
      ))}
      {steps.fields.length < LIMITS.questSteps && (
        <Button variant="outline" icon="plus" label={t('quests.builder.addStep')} onPress={addStep} />
      )}
      <Section title={t('quests.reward')} />
      <TemplatePicker
        form={form}
        name="rewardTemplateId"
        label={t('quests.builder.rewardItem')}
        hint={t('quests.builder.rewardHint')}
        accepts={(template) => template.type !== 'stamp' && template.unitsLeft !== 0}
      />
      <NumberField
        form={form}
        name="xp"
        label={t('quests.builder.xp')}
        hint={t('quests.builder.xpHint', QUEST.xp)}
        required
        {...QUEST.xp}
      />
      <Loaded inline read={allowance}>
        {({ today }) => (
          <DateField
            form={form}
            name="endsAt"
            label={t('quests.builder.lastDay')}
            hint={t('quests.builder.lastDayHint')}
            today={today}
          />
        )}
      </Loaded>
    </Screen>
  )
}

export function NewQuestScreen(): ReactElement {
  return <OwnShop title={t('quests.builder.add')}>{(shop) => <QuestForm shop={shop} />}</OwnShop>
}
