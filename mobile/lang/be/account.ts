import type en from '../en/account'
import type { Translation } from '../translation'

const account: Translation<typeof en> = {}

export default account
