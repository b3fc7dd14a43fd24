import { hash } from 'node:crypto'
import bcrypt from 'bcrypt'

const COST = 11

// bcrypt reads only 72 bytes, which is 36 Cyrillic letters.
const digest = (password: string): string => hash('sha256', `hvilina ${password.normalize()}`, 'base64')

export const hashPassword = (password: string): Promise<string> => bcrypt.hash(digest(password), COST)

/** Takes as long with no stored hash as with one, so that the delay does not tell whether an account exists. */
export const isPassword = (password: string, stored: string | null | undefined): Promise<boolean> =>
  (stored ? bcrypt.compare(digest(password), stored) : hashPassword(password).then(() => false))
