import type en from '../en/billing'
import type { Translation } from '../translation'

const billing: Translation<typeof en> = {}

export default billing
