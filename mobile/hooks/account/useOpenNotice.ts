import { useNavigation } from '@react-navigation/native'
import { useCallback } from 'react'
import useShowMap from '@/hooks/navigation/useShowMap'
import type { NoticeHandler } from '@/ports'

/** Leads to the screen that a notice speaks of, from its banner or from the inbox. */
const useOpenNotice = (): NoticeHandler => {
  const navigation = useNavigation()
  const showMap = useShowMap()
  return useCallback(({ kind, rentalId, carId }) => {
    switch (kind) {
      case 'approved':
      case 'rejected':
      case 'blocked':
      case 'unblocked':
        return navigation.navigate('ApplicationStatus')
      case 'new_sign_in':
      case 'phone_changed':
        return navigation.navigate('Sessions')
      case 'bonus_credited':
        return navigation.navigate('Bonuses')
      default:
        return rentalId ? navigation.navigate(kind === 'dispute_answered' ? 'Dispute' : 'Summary', { rentalId }) : showMap(carId ?? undefined)
    }
  }, [navigation, showMap])
}

export default useOpenNotice
