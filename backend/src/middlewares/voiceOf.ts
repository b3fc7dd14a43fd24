import { type Language, LANGUAGES } from '@hvilina/types'
import type { Request } from 'express'
import type { Voice } from '../lang/i18n'
import type { Context } from '../services/context'

/** The language of `Accept-Language`; English without one. */
const voiceOf = ({ voices }: Context, req: Request): Voice => voices[(req.acceptsLanguages(...LANGUAGES) || 'en') as Language]

export default voiceOf
