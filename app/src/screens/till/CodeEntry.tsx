// The three ways to enter a code.
import { cleanCode } from '@stamp/core/rules/codes'
import { isNewSighting, isUnfinishedCode, type Sighting } from '@stamp/core/rules/till'
import { useEffect, useRef, useState, type ReactElement } from 'react'
import { View, type TextInput } from 'react-native'
import { Button, IconButton, Input } from '../../components'
import { choosePhoto, type Shutter } from '../../device/camera'
import { readPhoto } from '../../device/qr/photo'
import { t } from '../../i18n'
import { makeStyles } from '../../theme'
import type { Till } from './useTill'
import { Viewfinder } from './Viewfinder'

interface EntryProps {
  till: Till
}

/** The code whose card is open and waiting for the cashier's tap. */
function waitingCode({ step }: Till): string | undefined {
  if (step.is === 'coupon') return step.coupon.code
  return step.is === 'customer' ? step.customer.code : undefined
}

export function ScanEntry({ till, paused }: EntryProps & { paused: boolean }): ReactElement {
  const last = useRef<Sighting | null>(null)
  function onQr(text: string): void {
    const sighting = { text, seenAt: performance.now() }
    const isNew = isNewSighting(last.current, sighting)
    last.current = sighting
    if (isNew && !paused && cleanCode(text) !== waitingCode(till)) void till.lookUp(text, 'scan')
  }
  return <Viewfinder onQr={onQr} compact={till.step.is !== 'ready'} />
}

/** A barcode scanner types like a keyboard and ends with Enter, so the field keeps itself ready for the next code. */
export function TypedEntry({ till }: EntryProps): ReactElement {
  const styles = useStyles()
  const field = useRef<TextInput>(null)
  const [text, setText] = useState('')
  const [isRefused, setRefused] = useState(false)
  const isBusy = waitingCode(till) !== undefined
  useEffect(() => {
    if (!isBusy) field.current?.focus()
  }, [isBusy, till.step])

  async function submit(typed: string): Promise<void> {
    if (typed.trim() === '') return field.current?.focus()
    // Emptied at once, since a scanner may start on the next code before this one is answered.
    setText('')
    setRefused(false)
    if (await till.lookUp(typed, 'type')) return
    setText((since) => since || typed)
    setRefused(!isUnfinishedCode(typed))
  }

  return (
    <View style={styles.line}>
      <View style={styles.wide}>
        <Input
          ref={field}
          label={t('till.type.label')}
          placeholder={t('till.type.label')}
          value={text}
          // A refused code stays to be read, and the next one types over it. An unfinished one is left to finish.
          selection={isRefused ? { start: 0, end: text.length } : undefined}
          onPressIn={() => setRefused(false)}
          onChangeText={(next) => {
            setText(next)
            setRefused(false)
          }}
          onSubmitEditing={({ nativeEvent }) => void submit(nativeEvent.text)}
          blurOnSubmit={false}
          enterKeyHint="search"
          autoCapitalize="characters"
          autoComplete="off"
          autoCorrect={false}
          maxFontSizeMultiplier={1.4}
          style={text !== '' && styles.code}
        />
      </View>
      <Button
        variant={isBusy ? 'outline' : 'primary'}
        label={t('till.type.lookUp')}
        onPress={() => submit(text)}
      />
    </View>
  )
}

export function PhotoEntry({ till, onUnreadable }: EntryProps & { onUnreadable: () => void }): ReactElement {
  const styles = useStyles()
  const shutter = useRef<Shutter>(null)
  const [isReading, setReading] = useState(false)

  async function read(source: () => Promise<string | undefined>): Promise<void> {
    // A camera that is not ready and a file that is no picture both end at the typed field.
    const uri = await source().catch(() => null)
    if (uri === undefined) return
    setReading(true)
    const text = uri && (await readPhoto(uri).catch(() => null))
    setReading(false)
    if (text) await till.lookUp(text, 'photo')
    else onUnreadable()
  }

  return (
    <>
      <Viewfinder ref={shutter} compact={till.step.is !== 'ready'} />
      {waitingCode(till) === undefined && (
        <View style={styles.line}>
          <Button
            icon="camera"
            label={t('till.photo.take')}
            loading={isReading}
            onPress={() => read(() => shutter.current?.takePhoto() ?? choosePhoto())}
            style={styles.wide}
          />
          <IconButton
            icon="image"
            label={t('till.photo.choose')}
            disabled={isReading}
            onPress={() => void read(choosePhoto)}
          />
        </View>
      )}
    </>
  )
}

const useStyles = makeStyles(({ space, type }) => ({
  code: { fontFamily: type.code.fontFamily, letterSpacing: 1 },
  line: { flexDirection: 'row', alignItems: 'center', gap: space.sm },
  wide: { flex: 1 },
}))
