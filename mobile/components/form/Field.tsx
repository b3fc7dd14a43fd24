import type { ReactElement, ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'
import Text from '@/components/ui/Text'
import { RADIUS } from '@/config/theme'
import useColours from '@/hooks/useColours'

export interface FieldProps {
  label: string
  hint?: string
  error?: string | null
}

/** The label, the box and the error around an input. */
const Field = ({ label, hint, error, focused, children }: FieldProps & { focused?: boolean, children: ReactNode }): ReactElement => {
  const { brand, danger, outline, surface } = useColours()
  const accent = error ? danger : brand
  const edge = { borderColor: error || focused ? accent : outline, boxShadow: focused ? `0 0 0 1px ${accent}` : undefined }
  return (
    <View style={styles.field}>
      <Text variant="label" tone="muted" aria-hidden>{label}</Text>
      <View style={[styles.box, edge, { backgroundColor: surface }]}>{children}</View>
      {error ? <Text variant="caption" tone="danger" role="alert" aria-live="polite">{error}</Text> : null}
      {hint && !error ? <Text variant="caption">{hint}</Text> : null}
    </View>
  )
}

const styles = StyleSheet.create({
  field: { gap: 6 },
  box: { minHeight: 54, justifyContent: 'center', borderWidth: 1, borderRadius: RADIUS.control },
})

export default Field
