import type { ReactElement } from 'react'
import { View } from 'react-native'
import useColours from '@/hooks/useColours'

const Divider = (): ReactElement => <View style={{ height: 1, backgroundColor: useColours().line }} />

export default Divider
