import type { Palette } from '@hvilina/theme'
import type { ReactElement } from 'react'
import { Text as NativeText, type TextProps as NativeTextProps, StyleSheet } from 'react-native'
import { TYPE } from '@/config/theme'
import useColours from '@/hooks/useColours'

interface TextProps extends NativeTextProps {
  variant?: keyof typeof TYPE
  tone?: keyof Palette
  align?: 'center' | 'right'
}

const Text = ({ variant = 'body', tone = variant === 'caption' ? 'muted' : 'text', align, style, ...props }: TextProps): ReactElement => (
  <NativeText
    maxFontSizeMultiplier={variant === 'display' ? 1.3 : 2}
    style={[styles.figures, variants[variant], { color: useColours()[tone], textAlign: align }, style]}
    {...props}
  />
)

const variants = StyleSheet.create(TYPE)

const styles = StyleSheet.create({
  figures: { fontVariant: ['tabular-nums'], flexShrink: 1 },
})

export default Text
