import type { CarClass } from '@hvilina/types/driver'
import usePasses from '@/hooks/usePasses'

/** The minutes that the user's active Passes of a class have left. */
const usePassMinutes = (carClass: CarClass): number => (usePasses().data ?? [])
  .filter((pass) => pass.class === carClass && pass.status === 'active')
  .reduce((sum, { minutesLeft }) => sum + minutesLeft, 0)

export default usePassMinutes
