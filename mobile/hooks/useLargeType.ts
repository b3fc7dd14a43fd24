import { useWindowDimensions } from 'react-native'

const LARGE_FROM_SCALE = 1.4

/** Whether the phone's type is so large that texts must stand under each other, and decoration give way. */
const useLargeType = (): boolean => useWindowDimensions().fontScale >= LARGE_FROM_SCALE

export default useLargeType
