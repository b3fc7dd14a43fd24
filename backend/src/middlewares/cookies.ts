import { promisify } from 'node:util'
import cookieParser from 'cookie-parser'
import type { CookieOptions, Request } from 'express'
import type { Context } from '../services/context'

// Only the back office has cookies, so the drivers' requests are spared the parser.
const parseCookies = promisify(cookieParser()) as (req: Request, res: unknown) => Promise<unknown>

export const readCookie = async (req: Request, name: string): Promise<string> => {
  await parseCookies(req, req.res)
  const value: unknown = req.cookies[name]
  return typeof value === 'string' ? value : ''
}

export const cookieOptions = ({ config }: Context): CookieOptions =>
  ({ httpOnly: true, sameSite: 'strict', secure: config.publicUrl.startsWith('https:'), path: '/office' })
