import bcrypt from 'bcrypt'

const COST = 12

export const hashPassword = (password: string): Promise<string> => bcrypt.hash(password.normalize(), COST)

/** Takes as long with no hash as with one, so that the delay does not tell whether an account exists. */
export const isPassword = (password: string, hash: string | null | undefined): Promise<boolean> =>
  (hash ? bcrypt.compare(password.normalize(), hash) : hashPassword(password).then(() => false))
