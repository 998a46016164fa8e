import type { MintAllowance } from '@stamp/core/contract/minting'
import type { ItemType } from '@stamp/core/rules/items'
import { quotaPerUnit, quotaToMint } from '@stamp/core/rules/plans'
import { useState, type ReactElement } from 'react'
import { useWatch } from 'react-hook-form'
import { Banner, Button, confirm, Screen, Text, useAppForm } from '../../components'
import { t } from '../../i18n'
import { go } from '../../navigation/go'
import { act, failure, toast } from '../../state'
import { UpgradeBanner } from '../billing/UpgradeBanner'
import { TypeField } from './ArtFields'
import { changesOf, draftOf, fieldsOf, newDraft, problemsOf, type Draft, type StoredTemplate } from './draft'
import { MinterFields } from './MinterFields'
import { planObstacle } from './plan-obstacle'
import { DraftArt, Preview } from './Preview'

interface MinterFormProps {
  merchantId: string
  allowance: MintAllowance
  type: ItemType
  stored: StoredTemplate | undefined
}

async function retire(merchantId: string, { id: templateId, name }: StoredTemplate): Promise<void> {
  const agreed = await confirm({
    title: t('minting.form.retireTitle', { name }),
    message: t('minting.form.retireMessage'),
    confirmLabel: t('minting.form.retireConfirm'),
    danger: true,
  })
  if (!agreed) return
  const result = await act('POST /merchants/:id/templates/:templateId/retire', { id: merchantId, templateId })
  if (result.ok) toast(t('minting.form.retired', { name }))
}

export function MinterForm({ merchantId: id, allowance, type, stored }: MinterFormProps): ReactElement {
  const [opened] = useState(stored)
  const form = useAppForm<Draft>(opened ? draftOf(opened) : newDraft(type))
  const draft = useWatch({ control: form.control, compute: (values: Draft) => values })

  const charged = { type: draft.type, supply: draft.supply || null }
  const cost = quotaToMint(charged) - (stored ? quotaToMint(stored) : 0)
  const obstacle = planObstacle(allowance, cost, draft.rarity === stored?.rarity ? undefined : draft.rarity)

  const save = form.submit(async (values) => {
    const [problem] = problemsOf(values)
    if (problem) {
      // With its terms fixed, the guarantee has no field of its own on the screen.
      const field = stored?.termsFixed && problem.field === 'guarantee' ? 'gachaPool' : problem.field
      return failure(problem.code, { ...problem.details, field })
    }
    const quiet = { quiet: true }
    const result = await (opened
      ? act(
          'PATCH /merchants/:id/templates/:templateId',
          { id, templateId: opened.id, ...changesOf(values, opened) },
          quiet,
        )
      : act('POST /merchants/:id/templates', { id, ...fieldsOf(values) }, quiet))
    if (result.ok) {
      toast(opened ? t('minting.form.saved') : t('minting.form.minted', { name: result.data.name }))
      go.back()
    }
    return result
  })

  const footer = (
    <>
      {obstacle !== null && <UpgradeBanner reason={obstacle} />}
      {obstacle === null && cost > 0 && (
        <Text variant="caption" center>
          {t(quotaPerUnit(charged) > 0 ? 'minting.quota.costEach' : 'minting.quota.cost', {
            cost,
            left: allowance.quotaLeft,
          })}
        </Text>
      )}
      <Button
        label={t(stored ? 'common.save' : 'minting.form.mint')}
        disabled={obstacle !== null}
        onPress={save}
      />
    </>
  )
  return (
    <Screen
      title={t(stored ? 'minting.form.editTitle' : 'minting.items.mint')}
      action={<DraftArt draft={draft} size={40} />}
      form={form}
      footer={footer}
    >
      <Preview draft={draft} />
      {stored?.termsFixed && <Banner tone="muted" icon="lock" message={t('minting.form.termsFixed')} />}
      {!stored && <TypeField form={form} draft={draft} />}
      <MinterFields form={form} draft={draft} allowance={allowance} stored={stored} />
      {stored && (
        <Button variant="danger" label={t('minting.form.retire')} onPress={() => retire(id, stored)} />
      )}
    </Screen>
  )
}
