import type { MintAllowance } from '@stamp/core/contract/minting'
import { EFFECTS, RARITIES } from '@stamp/core/rules/items'
import { LIMITS } from '@stamp/core/rules/limits'
import { canBeOffered, canEdit, MINT_RANGES, needsSupply, typeHas } from '@stamp/core/rules/minting'
import type { ReactElement } from 'react'
import { ChoiceField, NumberField, Section, SwitchField, TextField, type AppForm } from '../../components'
import { t } from '../../i18n'
import { OddsList } from '../draws/OddsList'
import { RarityField } from './ArtFields'
import { DateField } from './DateField'
import { EXPIRY_KINDS, type Draft, type StoredTemplate } from './draft'
import { PictureField } from './PictureField'
import { PoolEditor } from './PoolEditor'
import { DraftArt } from './Preview'

interface FieldsProps {
  form: AppForm<Draft>
  draft: Draft
  allowance: MintAllowance
  /** The item being edited, if it is not a new one. */
  stored: StoredTemplate | undefined
}

function LookFields({ form, draft, allowance, stored }: FieldsProps): ReactElement {
  return (
    <>
      <TextField
        form={form}
        name="name"
        label={t('minting.form.name')}
        placeholder={t(`minting.example.${draft.type}`)}
        required
        max={LIMITS.name}
      />
      {!stored?.termsFixed && <RarityField form={form} draft={draft} planTier={allowance.planTier} />}
      <PictureField
        form={form}
        name="imageUrl"
        label={t('minting.picture.label')}
        hint={t('minting.picture.hint')}
        preview={() => <DraftArt draft={draft} size={52} />}
      />
      <TextField
        form={form}
        name="description"
        label={t('minting.form.description')}
        hint={t('minting.form.descriptionHint')}
        multiline
        max={LIMITS.description}
      />
    </>
  )
}

function GuaranteeFields({ form, draft }: FieldsProps): ReactElement {
  return (
    <>
      <ChoiceField
        form={form}
        name="guarantee"
        label={t('minting.form.guarantee')}
        hint={t('minting.form.guaranteeHint')}
        options={[
          { value: 'none', label: t('minting.form.noGuarantee') },
          ...RARITIES.slice(1).map((value) => ({ value, label: t(`rarity.${value}`) })),
        ]}
      />
      {draft.guarantee !== 'none' && (
        <NumberField
          form={form}
          name="withinPlays"
          label={t('minting.form.withinPlays')}
          required
          {...MINT_RANGES.withinPlays}
        />
      )}
    </>
  )
}

function ExpiryFields({ form, draft, allowance }: FieldsProps): ReactElement {
  return (
    <>
      <ChoiceField
        form={form}
        name="expiry"
        label={t('minting.form.expiry')}
        options={EXPIRY_KINDS.map((value) => ({ value, label: t(`minting.form.${value}`) }))}
      />
      {draft.expiry === 'date' && (
        <DateField
          form={form}
          name="expiresAt"
          label={t('minting.form.lastDay')}
          required
          today={allowance.today}
        />
      )}
      {draft.expiry === 'days' && (
        <NumberField
          form={form}
          name="validDays"
          label={t('minting.form.validDays')}
          hint={t('minting.form.validDaysHint')}
          required
          {...MINT_RANGES.validDays}
        />
      )}
    </>
  )
}

function TermsFields(props: FieldsProps): ReactElement {
  const { form, draft, stored } = props
  const { type } = draft
  const limited = stored ? stored.supply !== null : needsSupply(type)
  return (
    <>
      {typeHas(type, 'stampCost') && (
        <NumberField
          form={form}
          name="stampCost"
          label={t('minting.form.stampCost')}
          required
          {...MINT_RANGES.stampCost}
        />
      )}
      {typeHas(type, 'guarantee') && <GuaranteeFields {...props} />}
      {typeHas(type, 'effect') && (
        <ChoiceField
          form={form}
          name="effect"
          label={t('minting.form.effect')}
          hint={t(`minting.effectHint.${draft.effect}`)}
          options={EFFECTS.map((value) => ({ value, label: t(`minting.effect.${value}`) }))}
        />
      )}
      {type === 'coupon' && (
        <TextField
          form={form}
          name="terms"
          label={t('minting.form.terms')}
          hint={t('minting.form.termsHint')}
          multiline
          max={LIMITS.description}
        />
      )}
      {(limited || !stored) && (
        <NumberField
          form={form}
          name="supply"
          label={t('minting.form.supply')}
          hint={t(limited ? 'minting.form.supplyNeededHint' : 'minting.form.supplyHint')}
          required={limited}
          {...MINT_RANGES.supply}
        />
      )}
      <ExpiryFields {...props} />
    </>
  )
}

function HandingOutFields({ form, draft, stored }: FieldsProps): ReactElement {
  const staffAlwaysCan = draft.type === 'stamp' || draft.type === 'badge'
  return (
    <>
      {canBeOffered(draft.type) && (
        <SwitchField
          form={form}
          name="onOffer"
          label={t('minting.form.onOffer')}
          hint={t('minting.form.onOfferHint')}
        />
      )}
      {!staffAlwaysCan && (
        <SwitchField
          form={form}
          name="staffCanGrant"
          label={t('minting.form.staffCanGrant')}
          hint={t('minting.form.staffCanGrantHint')}
        />
      )}
      {!stored?.termsFixed && (
        <SwitchField form={form} name="transferable" label={t('minting.form.transferable')} />
      )}
    </>
  )
}

/** The fields that this type has, less those that can no longer change. */
export function MinterFields(props: FieldsProps): ReactElement {
  const { form, draft, stored } = props
  const { type } = draft
  const drawKind = type === 'gacha' || type === 'mystery-box' ? type : null
  const poolIsOpen = drawKind !== null && (!stored || canEdit(stored, 'gachaPool'))
  const termsAreOpen = !stored?.termsFixed
  return (
    <>
      <LookFields {...props} />
      {stored && drawKind && !poolIsOpen && <OddsList templateId={stored.id} />}
      {(poolIsOpen || termsAreOpen) && <Section title={t('minting.form.rules')} />}
      {poolIsOpen && <PoolEditor form={form} kind={drawKind} />}
      {termsAreOpen && <TermsFields {...props} />}
      {(termsAreOpen || canBeOffered(type)) && (
        <Section title={t('minting.form.handingOut')}>
          <HandingOutFields {...props} />
        </Section>
      )}
    </>
  )
}
