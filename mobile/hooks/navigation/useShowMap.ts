import { StackActions, useNavigation } from '@react-navigation/native'
import { useCallback } from 'react'

/** Closes every screen above the map, and opens the sheet of a car if given one. */
const useShowMap = (): (carId?: string) => void => {
  const navigation = useNavigation()
  return useCallback((carId) => navigation.dispatch(StackActions.popTo('Map', { carId })), [navigation])
}

export default useShowMap
