import type { ReactElement, ReactNode } from 'react'
import { StyleSheet } from 'react-native'
import Row from '@/components/ui/Row'

/** Lesser actions side by side, or one under the other where they don't fit. */
const TextButtons = ({ children }: { children: ReactNode }): ReactElement => <Row wrap gap={0} style={styles.row}>{children}</Row>

const styles = StyleSheet.create({
  row: { justifyContent: 'space-around' },
})

export default TextButtons
