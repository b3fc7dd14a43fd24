import type { radar as english } from '../en/radar'
import type { Translation } from '../translation'

export const radar: Translation<typeof english> = {}
