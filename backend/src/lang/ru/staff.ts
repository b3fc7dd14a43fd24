import type { staff as english } from '../en/staff'
import type { Translation } from '../translation'

export const staff: Translation<typeof english> = {}
