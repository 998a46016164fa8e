import type { Branch } from '@stamp/core/contract/merchants'
import { formatCoordinates, parseCoordinates } from '@stamp/core/rules/coordinates'
import type { Point } from '@stamp/core/rules/distance'
import { LIMITS } from '@stamp/core/rules/limits'
import type { ReactElement } from 'react'
import { useFormContext, useWatch } from 'react-hook-form'
import { TextField } from '../../components'
import { PointPicker } from '../../components/map/PointPicker'
import { t } from '../../i18n'

export interface PlaceValues {
  address: string
  city: string
  /** Coordinates or a map link, as typed. */
  point: string
}

export const NO_PLACE: PlaceValues = { address: '', city: '', point: '' }

function pointOf(typed: string): Point | null {
  const reading = parseCoordinates(typed)
  return typeof reading === 'string' ? null : reading
}

function pointProblem(typed: string): string | null {
  if (typed.trim() === '') return t('merchants.point.missing')
  const reading = parseCoordinates(typed)
  return typeof reading === 'string' ? t(`merchants.point.${reading}`) : null
}

/** The branch that checked values describe. Without a name, it is called by its address. */
export function toBranch(place: PlaceValues, name = ''): Omit<Branch, 'id' | 'merchantId' | 'timeZone'> {
  const { address, city } = place
  const point = pointOf(place.point)
  if (!point) throw new Error('The form was submitted without its checks')
  return { name: name.trim() || address.trim().slice(0, LIMITS.name), address, city, ...point }
}

/** Where a branch is. It goes inside a `FormProvider`. */
export function PlaceFields(): ReactElement {
  const form = useFormContext<PlaceValues>()
  const typed = useWatch({ control: form.control, name: 'point' })
  const point = pointOf(typed)
  const reading = point && formatCoordinates(point)
  return (
    <>
      <TextField
        form={form}
        name="address"
        label={t('merchants.branch.address')}
        required
        max={LIMITS.address}
        autoComplete="street-address"
      />
      <TextField
        form={form}
        name="city"
        label={t('merchants.branch.city')}
        required
        max={LIMITS.name}
        autoCapitalize="words"
      />
      <PointPicker
        value={point}
        onChange={(picked) =>
          form.setValue('point', formatCoordinates(picked), { shouldDirty: true, shouldValidate: true })
        }
      />
      <TextField
        form={form}
        name="point"
        label={t('merchants.point.label')}
        placeholder={t('merchants.point.placeholder')}
        hint={
          reading && reading !== typed
            ? t('merchants.point.readAs', { point: reading })
            : t('merchants.point.hint')
        }
        check={pointProblem}
        autoCapitalize="none"
        autoCorrect={false}
      />
    </>
  )
}
