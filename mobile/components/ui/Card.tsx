import type { ReactElement } from 'react'
import { StyleSheet, View, type ViewProps } from 'react-native'
import { RADIUS } from '@/config/theme'
import useColours from '@/hooks/useColours'
import Text from './Text'

interface CardProps extends ViewProps {
  title?: string
  /** For a card of rows, which bring their own height. */
  list?: boolean
  /** For a card inside a sheet: it takes the page's colour. */
  sunken?: boolean
}

const Card = ({ title, list, sunken, style, children, ...props }: CardProps): ReactElement => {
  const { page, surface } = useColours()
  return (
    <View style={[styles.card, list && styles.list, { backgroundColor: sunken ? page : surface }, style]} {...props}>
      {title ? <Text variant="heading" role="heading" style={list && styles.listTitle}>{title}</Text> : null}
      {children}
    </View>
  )
}

const styles = StyleSheet.create({
  card: { borderRadius: RADIUS.control, paddingHorizontal: 16, paddingVertical: 16, gap: 8 },
  list: { paddingVertical: 4, gap: 0 },
  listTitle: { marginTop: 12, marginBottom: 4 },
})

export default Card
