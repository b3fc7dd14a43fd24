import { createFormatter } from '@hvilina/format'
import { BELARUS } from '@hvilina/types/driver'

export default createFormatter('en', BELARUS)
