import type en from '../en/disputes'
import type { Translation } from '../translation'

const disputes: Translation<typeof en> = {}

export default disputes
