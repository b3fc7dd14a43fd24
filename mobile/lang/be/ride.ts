import type en from '../en/ride'
import type { Translation } from '../translation'

const ride: Translation<typeof en> = {}

export default ride
