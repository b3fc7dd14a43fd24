import type { Tone } from '@hvilina/theme'
import type { ReactElement } from 'react'
import { StyleSheet, View } from 'react-native'
import { RADIUS } from '@/config/theme'
import useColours from '@/hooks/useColours'

interface ProgressBarProps {
  /** From 0 to 1. */
  share: number
  label: string
  tone?: Tone
}

const ProgressBar = ({ share, label, tone = 'brand' }: ProgressBarProps): ReactElement => {
  const colours = useColours()
  const percent = Math.round(share * 100)
  return (
    <View
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={[styles.bar, { backgroundColor: colours.line }]}
    >
      <View style={[styles.bar, { width: `${percent}%`, backgroundColor: colours[tone] }]} />
    </View>
  )
}

const styles = StyleSheet.create({
  bar: { height: 6, borderRadius: RADIUS.round, overflow: 'hidden' },
})

export default ProgressBar
