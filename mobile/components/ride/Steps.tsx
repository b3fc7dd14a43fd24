import type { ReactElement } from 'react'
import { StyleSheet, View } from 'react-native'
import Text from '@/components/ui/Text'
import { RADIUS } from '@/config/theme'
import useColours from '@/hooks/useColours'

/** Numbered instructions. */
const Steps = ({ steps }: { steps: string[] }): ReactElement => {
  const { brandTint } = useColours()
  return (
    <View role="list" style={styles.list}>
      {steps.map((step, index) => (
        <View key={step} role="listitem" style={styles.step}>
          <View style={[styles.disc, { backgroundColor: brandTint }]}><Text variant="label" tone="brand">{index + 1}</Text></View>
          <Text>{step}</Text>
        </View>
      ))}
    </View>
  )
}

const styles = StyleSheet.create({
  list: { gap: 12 },
  step: { flexDirection: 'row', alignItems: 'flex-start', gap: 12 },
  disc: { minWidth: 24, minHeight: 24, alignItems: 'center', justifyContent: 'center', borderRadius: RADIUS.round },
})

export default Steps
