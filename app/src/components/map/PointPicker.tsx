import type { Point } from '@stamp/core/rules/distance'
import { useState, type ReactElement } from 'react'
import { View } from 'react-native'
import { t } from '../../i18n'
import { toast } from '../../state'
import { settledPosition, usePosition } from '../../state/position'
import { makeStyles } from '../../theme'
import { Button } from '../Button'
import { Text } from '../Text'
import { HAS_MAP, MapCanvas } from './MapCanvas'
import { PinDisc } from './PinDisc'
import type { Camera } from './types'

const VIEW_RADIUS_M = 200

interface PointPickerProps {
  value: Point | null
  onChange: (point: Point) => void
}

/** Six decimals are a hand's width, and short enough to read in a field. */
function tidy({ lat, lng }: Point): Point {
  return { lat: Number(lat.toFixed(6)), lng: Number(lng.toFixed(6)) }
}

/** Picks a place by a tap on the map or from the phone's position. The map shows once it has somewhere to look. */
export function PointPicker({ value, onChange }: PointPickerProps): ReactElement {
  const styles = useStyles()
  const { fix } = usePosition()
  const [camera, setCamera] = useState<Camera | null>(null)
  const [tapped, setTapped] = useState<Point | null>(null)

  // The map follows a point that was typed or located, and stays still under one that was tapped.
  const isAt = (point?: Point | null): boolean => point?.lat === value?.lat && point?.lng === value?.lng
  const centre = value && !isAt(tapped) && !isAt(camera?.centre) ? value : camera ? null : fix
  if (centre) setCamera({ centre, radiusM: VIEW_RADIUS_M })

  function place(point: Point): void {
    setTapped(tidy(point))
    onChange(tidy(point))
  }

  async function placeHere(): Promise<void> {
    const { fix: here } = await settledPosition()
    if (here) onChange(tidy(here))
    else toast(t('checkIn.picker.noFix'), 'error')
  }

  const pin = { id: 'pin', look: 'pin', layer: 1, view: <PinDisc icon="map-pin" look="solid" chosen /> }
  return (
    <View style={styles.picker}>
      <Button variant="outline" icon="crosshair" label={t('checkIn.picker.here')} onPress={placeHere} />
      {HAS_MAP && camera && (
        <>
          <View style={styles.map}>
            <MapCanvas
              camera={camera}
              me={fix}
              markers={value ? [{ ...pin, point: value, label: t('checkIn.picker.pin') }] : []}
              onPress={place}
            />
          </View>
          <Text variant="caption">{t('checkIn.picker.label')}</Text>
        </>
      )}
    </View>
  )
}

const useStyles = makeStyles(({ color, radius, space }) => ({
  picker: { gap: space.sm },
  map: {
    height: 220,
    overflow: 'hidden',
    borderRadius: radius.card,
    borderWidth: 1,
    borderColor: color.cardOutline,
  },
}))
