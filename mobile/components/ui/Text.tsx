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

/** Type that is large already grows less, so that a timer or a title still fits its line. */
const LARGEST_SCALE: Partial<Record<keyof typeof TYPE, number>> = { display: 1.3, title: 1.5, heading: 1.8 }

const Text = ({ variant = 'body', tone = variant === 'caption' ? 'muted' : 'text', align, style, ...props }: TextProps): ReactElement => (
  <NativeText
    maxFontSizeMultiplier={LARGEST_SCALE[variant] ?? 2}
    style={[styles.figures, variants[variant], { color: useColours()[tone], textAlign: align }, style]}
    {...props}
  />
)

const variants = StyleSheet.create(TYPE)

const styles = StyleSheet.create({
  figures: { fontVariant: ['tabular-nums'], flexShrink: 1 },
})

export default Text
