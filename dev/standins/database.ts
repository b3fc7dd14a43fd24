import pg from 'pg'

/** Runs a statement about the database at `url` from the server's maintenance database. */
const administer = async (url: string, statement: (name: string) => string): Promise<void> => {
  const address = new URL(url)
  const name = decodeURIComponent(address.pathname.slice(1))
  address.pathname = '/postgres'
  const client = new pg.Client(address.href)
  await client.connect()
  await client.query(statement(pg.escapeIdentifier(name))).finally(() => client.end())
}

const NO_SUCH_DATABASE = '3D000'

export const createDatabaseIfMissing = async (url: string): Promise<void> => {
  const client = new pg.Client(url)
  await client.connect().then(() => client.end(), (error: pg.DatabaseError) => {
    if (error.code !== NO_SUCH_DATABASE) {
      throw error
    }
    return administer(url, (name) => `CREATE DATABASE ${name} TEMPLATE template0 ENCODING 'UTF8'`)
  })
}

export const dropDatabase = (url: string): Promise<void> => administer(url, (name) => `DROP DATABASE IF EXISTS ${name} WITH (FORCE)`)
