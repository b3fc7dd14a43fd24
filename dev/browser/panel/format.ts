import { createFormatter } from '@hvilina/format'
import { BELARUS } from '@hvilina/types'

export default createFormatter('en', BELARUS)
