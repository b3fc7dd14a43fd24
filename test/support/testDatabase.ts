import { randomBytes } from 'node:crypto'
import { config } from 'dotenv'

config({ quiet: true })

/** The address of a database that does not exist yet, on the server at TEST_DATABASE_URL. */
export const newDatabaseUrl = (): string => {
  const url = new URL(process.env.TEST_DATABASE_URL ?? 'postgres://postgres:postgres@localhost:5432/postgres')
  url.pathname = `/hvilina_test_${randomBytes(6).toString('hex')}`
  return url.href
}
