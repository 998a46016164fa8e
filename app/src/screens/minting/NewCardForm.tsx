import type { Merchant } from '@stamp/core/contract/merchants'
import type { ItemTemplate, MintAllowance } from '@stamp/core/contract/minting'
import { LIMITS } from '@stamp/core/rules/limits'
import { canBeCardReward, STAMP_CARD } from '@stamp/core/rules/stamp-cards'
import { useState, type ReactElement } from 'react'
import { useWatch } from 'react-hook-form'
import { Button, ChoiceField, Screen, Stepper, Text, TextField, useAppForm } from '../../components'
import { t } from '../../i18n'
import { act, toast } from '../../state'
import { UpgradeBanner } from '../billing/UpgradeBanner'
import { CardPreview } from './CardPreview'
import { planObstacle } from './plan-obstacle'
import { TemplatePicker } from './TemplatePicker'

const REWARD_SOURCES = ['newCoupon', 'existing'] as const
const USUAL_STAMPS = 10

interface CardDraft {
  stampsRequired: number
  source: (typeof REWARD_SOURCES)[number]
  name: string
  terms: string
  rewardTemplateId: string | null
}

interface NewCardFormProps {
  shop: Merchant
  allowance: MintAllowance
  /** The button spins until this settles, so a second tap cannot start a second card. */
  onStarted: () => unknown
}

/** Its defaults make a working card, so a new owner needs only one tap. */
export function NewCardForm({ shop, allowance, onStarted }: NewCardFormProps): ReactElement {
  const form = useAppForm<CardDraft>({
    stampsRequired: USUAL_STAMPS,
    source: 'newCoupon',
    name: t(`minting.card.rewardFor.${shop.category}`),
    terms: '',
    rewardTemplateId: null,
  })
  const [stampsRequired, source, name] = useWatch({
    control: form.control,
    name: ['stampsRequired', 'source', 'name'],
  })
  const [picked, setPicked] = useState<ItemTemplate>()
  const mintsCoupon = source === 'newCoupon'
  const cost = Number(mintsCoupon) + Number(!allowance.hasStamp)
  const obstacle = planObstacle(allowance, cost)

  const start = form.submit(async ({ terms, rewardTemplateId }) => {
    const reward = mintsCoupon
      ? { newReward: { name, terms } }
      : { rewardTemplateId: rewardTemplateId ?? undefined }
    const card = { id: shop.id, stampsRequired, stampName: t('minting.card.stampName'), ...reward }
    const result = await act('POST /merchants/:id/stamp-cards', card, { quiet: true })
    if (result.ok) {
      toast(t('minting.card.started'))
      await onStarted()
    }
    return result
  })

  const footer = (
    <>
      {obstacle !== null && <UpgradeBanner reason={obstacle} />}
      {obstacle === null && cost > 0 && (
        <Text variant="caption" center>
          {t('minting.quota.cost', { cost, left: allowance.quotaLeft })}
        </Text>
      )}
      <Button label={t('minting.card.start')} disabled={obstacle !== null} onPress={start} />
    </>
  )
  return (
    <Screen title={t('minting.card.newTitle')} form={form} footer={footer}>
      <CardPreview
        shop={shop}
        stampsRequired={stampsRequired}
        rewardName={(mintsCoupon ? name.trim() : picked?.name) || t('minting.card.reward')}
      />
      <Stepper
        label={t('minting.card.stampsRequired')}
        value={stampsRequired}
        onChange={(value) => form.setValue('stampsRequired', value, { shouldDirty: true })}
        {...STAMP_CARD.stampsRequired}
      />
      <ChoiceField
        form={form}
        name="source"
        label={t('minting.card.reward')}
        options={REWARD_SOURCES.map((value) => ({ value, label: t(`minting.card.${value}`) }))}
      />
      {mintsCoupon ? (
        <>
          <TextField
            form={form}
            name="name"
            label={t('minting.card.rewardName')}
            required
            max={LIMITS.name}
          />
          <TextField
            form={form}
            name="terms"
            label={t('minting.form.terms')}
            hint={t('minting.form.termsHint')}
            max={LIMITS.description}
          />
        </>
      ) : (
        <TemplatePicker
          form={form}
          name="rewardTemplateId"
          label={t('minting.card.rewardItem')}
          hint={t('minting.card.rewardItemHint')}
          accepts={canBeCardReward}
          onPick={setPicked}
        />
      )}
      <Text variant="caption">{t('minting.card.fixedHint')}</Text>
    </Screen>
  )
}
