import { useState, type ReactElement, type ReactNode, type Ref } from 'react'
import { TextInput, View, type TextInputProps } from 'react-native'
import { atChosenSize } from '../device/text-size'
import { t } from '../i18n'
import { makeStyles, useTheme } from '../theme'
import { Icon } from './Icon'
import { IconButton } from './IconButton'
import { useIsCramped } from './room'
import { MAX_FONT_SCALE } from './Text'

export interface InputProps extends TextInputProps {
  /** Read out by screen readers. A form's fields also show it. */
  label: string
  invalid?: boolean
  leading?: ReactNode
  trailing?: ReactNode
  ref?: Ref<TextInput>
}

export function Input({
  label,
  invalid,
  leading,
  trailing,
  style,
  onFocus,
  onBlur,
  ...rest
}: InputProps): ReactElement {
  const styles = useStyles()
  const theme = useTheme()
  const [focused, setFocused] = useState(false)
  return (
    <View style={[styles.box, focused && styles.focused, invalid && styles.invalid]}>
      {leading}
      <TextInput
        aria-label={label}
        placeholderTextColor={theme.color.muted}
        selectionColor={theme.color.accent}
        keyboardAppearance={theme.name}
        maxFontSizeMultiplier={MAX_FONT_SCALE}
        onFocus={(event) => {
          setFocused(true)
          onFocus?.(event)
        }}
        onBlur={(event) => {
          setFocused(false)
          onBlur?.(event)
        }}
        style={atChosenSize(
          [styles.input, rest.multiline && styles.multiline, style],
          rest.maxFontSizeMultiplier ?? MAX_FONT_SCALE,
        )}
        {...rest}
      />
      {trailing}
    </View>
  )
}

interface SearchFieldProps {
  label: string
  value: string
  onChange: (text: string) => void
}

export function SearchField({ label, value, onChange }: SearchFieldProps): ReactElement {
  const styles = useStyles()
  const isCramped = useIsCramped()
  return (
    <Input
      label={label}
      placeholder={isCramped ? t('common.search') : label}
      value={value}
      onChangeText={onChange}
      role="searchbox"
      enterKeyHint="search"
      autoCapitalize="none"
      autoCorrect={false}
      leading={
        <View style={styles.searchIcon}>
          <Icon name="search" size={18} tone="muted" />
        </View>
      }
      trailing={
        value !== '' && <IconButton plain icon="x" label={t('common.clear')} onPress={() => onChange('')} />
      }
    />
  )
}

const useStyles = makeStyles(({ color, radius, space, type }) => ({
  box: {
    flexDirection: 'row',
    alignItems: 'center',
    borderRadius: radius.card,
    borderWidth: 1,
    borderColor: color.outline,
    backgroundColor: color.tray,
  },
  focused: { borderColor: color.accent },
  invalid: { borderColor: color.error },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: 48,
    paddingHorizontal: 14,
    fontFamily: type.input.fontFamily,
    fontSize: type.input.fontSize,
    color: color.text,
    // The box draws the focus ring.
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
  multiline: { minHeight: 96, paddingVertical: space.md, textAlignVertical: 'top' },
  searchIcon: { marginLeft: 14, marginRight: -space.xs },
}))
