import { LIMITS } from '@stamp/core/rules/limits'
import {
  lacksReason,
  REPORT_CATEGORIES,
  type ReportCategory,
  type ReportTarget,
} from '@stamp/core/rules/safety'
import type { ReactElement } from 'react'
import { Button, ChoiceField, Screen, SwitchField, TextField, useAppForm } from '../../components'
import { refusalText, t } from '../../i18n'
import { go } from '../../navigation/go'
import { act, toast } from '../../state'

export interface ReportParams {
  targetKind: ReportTarget
  targetId: string
  name: string
}

interface Values {
  category: ReportCategory | null
  reason: string
  block: boolean
}

export function ReportScreen({ targetKind, targetId, name }: ReportParams): ReactElement {
  const form = useAppForm<Values>({ category: null, reason: '', block: false })
  const send = form.submit(async ({ category, reason, block }) => {
    const report = { targetKind, targetId, category: category ?? undefined, reason, block }
    const outcome = await act('POST /reports', report, { quiet: true })
    if (!outcome.ok) return outcome
    toast(t('safety.reported'))
    // The page that led here is gone once its subject is blocked.
    if (block) go.home()
    else go.back()
    return outcome
  })

  return (
    <Screen
      title={t('safety.report')}
      intro={t('safety.reportIntro', { name })}
      form={form}
      footer={<Button label={t('safety.sendReport')} onPress={send} />}
    >
      <ChoiceField
        form={form}
        name="category"
        label={t('safety.whatIsWrong')}
        options={REPORT_CATEGORIES.map((value) => ({ value, label: t(`safety.category.${value}`) }))}
      />
      <TextField
        form={form}
        name="reason"
        label={t('safety.details')}
        multiline
        max={LIMITS.description}
        check={(_, values) => (lacksReason(values) ? refusalText('reason-needed') : null)}
      />
      <SwitchField
        form={form}
        name="block"
        label={t(targetKind === 'item' ? 'safety.alsoBlockShop' : 'safety.alsoBlock')}
        hint={t(targetKind === 'user' ? 'safety.blockUserEffect' : 'safety.blockShopEffect')}
      />
    </Screen>
  )
}
