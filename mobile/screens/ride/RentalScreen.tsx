import { isTrip } from '@hvilina/rules'
import { type ReactElement, useLayoutEffect } from 'react'
import { BackHandler } from 'react-native'
import useAndroidBack from '@/hooks/navigation/useAndroidBack'
import useAppNavigation from '@/hooks/navigation/useAppNavigation'
import type { RentalProps } from '@/models/ride/activeRental'
import BookingScreen from './BookingScreen'
import TripScreen from './TripScreen'

/** The home screen for as long as a rental runs: no swipe leads behind it, and Android's Back leaves the app. */
const RentalScreen = ({ rental }: RentalProps): ReactElement => {
  const navigation = useAppNavigation()
  useLayoutEffect(() => navigation.setOptions({ gestureEnabled: false }), [navigation])
  useAndroidBack(BackHandler.exitApp)
  return isTrip(rental.state) ? <TripScreen rental={rental} /> : <BookingScreen rental={rental} />
}

export default RentalScreen
