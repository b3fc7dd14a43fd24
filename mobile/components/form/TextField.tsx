import { type ReactElement, type Ref, useState } from 'react'
import { StyleSheet, TextInput, type TextInputProps } from 'react-native'
import { FONTS } from '@/config/theme'
import useColours from '@/hooks/useColours'
import Field, { type FieldProps } from './Field'

interface TextFieldProps extends FieldProps, Omit<TextInputProps, 'onFocus'> {
  ref?: Ref<TextInput>
}

const TextField = ({ label, hint, error, style, onBlur, ...input }: TextFieldProps): ReactElement => {
  const { brand, muted, text } = useColours()
  const [focused, setFocused] = useState(false)
  return (
    <Field label={label} hint={hint} error={error} focused={focused}>
      <TextInput
        aria-label={label}
        accessibilityHint={error ?? hint}
        placeholderTextColor={muted}
        cursorColor={brand}
        maxFontSizeMultiplier={2}
        onFocus={() => setFocused(true)}
        onBlur={(event) => {
          setFocused(false)
          onBlur?.(event)
        }}
        style={[styles.input, input.multiline && styles.multiline, { color: text }, style]}
        {...input}
      />
    </Field>
  )
}

const styles = StyleSheet.create({
  // The box around it shows the focus.
  input: { minHeight: 52, paddingHorizontal: 16, fontFamily: FONTS.medium, fontSize: 16, outlineStyle: 'solid', outlineWidth: 0 },
  multiline: { minHeight: 104, paddingVertical: 14, textAlignVertical: 'top' },
})

export default TextField
