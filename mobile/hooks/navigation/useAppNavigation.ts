import { useNavigation } from '@react-navigation/native'
import type { NativeStackNavigationProp } from '@react-navigation/native-stack'

export type RouteParams = { [Name in keyof ReactNavigation.RootParamList]: ReactNavigation.RootParamList[Name] }

/** A screen's navigation, with the stack's `replace` and `popTo`. */
const useAppNavigation = (): NativeStackNavigationProp<RouteParams> => useNavigation<NativeStackNavigationProp<RouteParams>>()

export default useAppNavigation
