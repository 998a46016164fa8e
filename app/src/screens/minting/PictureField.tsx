import { useRef, type ReactElement, type ReactNode } from 'react'
import { useController, type Control, type FieldPathByValue, type FieldValues } from 'react-hook-form'
import { View } from 'react-native'
import { Button, FieldFrame, IconButton } from '../../components'
import { pickPicture, pictureBytes } from '../../device/pictures'
import { t } from '../../i18n'
import { act, failure, toast } from '../../state'
import { makeStyles } from '../../theme'

interface PictureFieldProps<Values extends FieldValues> {
  form: { control: Control<Values> }
  name: FieldPathByValue<Values, string | null>
  label: string
  hint?: string
  /** Draws the picture, or what stands in for it. */
  preview: (url: string | null) => ReactNode
}

/** Sends a picture as soon as it is chosen. The form's value is its path on the server, or null. */
export function PictureField<Values extends FieldValues>(props: PictureFieldProps<Values>): ReactElement {
  const { form, name, label, hint, preview } = props
  const styles = useStyles()
  const sending = useRef(false)
  const validate = (): string | true => (sending.current ? t('minting.picture.wait') : true)
  const { field, fieldState } = useController({ control: form.control, name, rules: { validate } })
  const url: string | null = field.value

  async function choose(): Promise<void> {
    try {
      const picked = await pickPicture()
      if (!picked) return
      sending.current = true
      const stored = await act('POST /pictures', {}, { picture: await pictureBytes(picked) })
      sending.current = false
      field.onChange(stored.ok ? stored.data.url : url)
    } catch {
      sending.current = false
      toast(failure('picture-unreadable').message, 'error')
    }
  }

  return (
    <FieldFrame label={label} hint={hint} error={fieldState.error?.message}>
      <View style={styles.row}>
        {preview(url)}
        <Button
          small
          variant="outline"
          icon="image"
          label={t(url ? 'minting.picture.change' : 'minting.picture.choose')}
          onPress={choose}
          style={styles.choose}
        />
        {url && (
          <IconButton
            icon="trash-2"
            label={t('minting.picture.remove')}
            onPress={() => field.onChange(null)}
          />
        )}
      </View>
    </FieldFrame>
  )
}

const useStyles = makeStyles(({ space }) => ({
  row: { flexDirection: 'row', alignItems: 'center', gap: space.md },
  choose: { flex: 1 },
}))
