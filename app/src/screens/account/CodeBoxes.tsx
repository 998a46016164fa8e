import { cleanSignInCode, SIGN_IN } from '@stamp/core/rules/account'
import { useLayoutEffect, useRef, type ReactElement } from 'react'
import OtpInput from 'react-native-otp-textinput'
import { t } from '../../i18n'
import { makeStyles, useTheme } from '../../theme'

interface CodeBoxesProps {
  code: string
  invalid: boolean
  onChange: (code: string) => void
}

/**
 * The library draws the boxes, but keeps one digit of a paste and throws on Backspace after a skipped
 * box. So the code lives here: digits join its end, Backspace takes the last, and a whole code replaces it.
 */
export function CodeBoxes({ code, invalid, onChange }: CodeBoxesProps): ReactElement {
  const styles = useStyles()
  const theme = useTheme()
  const boxes = useRef<OtpInput>(null)

  useLayoutEffect(() => {
    const input = boxes.current
    input?.setState({ otpText: [...code] }, () =>
      input.inputs[Math.min(code.length, SIGN_IN.codeDigits - 1)]?.focus(),
    )
  }, [code])

  function enter(text: string): void {
    const digits = cleanSignInCode(text)
    const held = code[boxes.current?.state.focusedInput ?? 0] ?? ''
    // A box that holds a digit reports it along with what was typed beside it.
    const added =
      text.length === 1 || digits.length === SIGN_IN.codeDigits ? digits : digits.replace(held, '')
    if (added === '') return
    onChange((added.length >= SIGN_IN.codeDigits ? added : code + added).slice(0, SIGN_IN.codeDigits))
  }

  return (
    <OtpInput
      ref={boxes}
      inputCount={SIGN_IN.codeDigits}
      maxLength={100}
      onChangeText={enter}
      onKeyPress={({ nativeEvent }) => nativeEvent.key === 'Backspace' && onChange(code.slice(0, -1))}
      aria-label={t('account.codeDigit')}
      keyboardType="number-pad"
      keyboardAppearance={theme.name}
      autoComplete="one-time-code"
      maxFontSizeMultiplier={1.3}
      tintColor={theme.color.accent}
      offTintColor={invalid ? theme.color.error : theme.color.outline}
      containerStyle={styles.boxes}
      textInputStyle={styles.box}
    />
  )
}

const useStyles = makeStyles(({ color, radius, type }) => ({
  boxes: { gap: 6 },
  box: {
    flex: 1,
    minWidth: 0,
    height: 60,
    margin: 0,
    borderRadius: radius.card,
    borderWidth: 2,
    borderBottomWidth: 2,
    outlineStyle: 'solid',
    outlineWidth: 0,
    backgroundColor: color.tray,
    color: color.text,
    fontFamily: type.figure.fontFamily,
    fontSize: type.figure.fontSize,
    fontWeight: 'normal',
  },
}))
