import type pg from 'pg'

export interface HeldLock {
  /** False once its connection is gone, and the lock with it. */
  stillHeld: () => Promise<boolean>
  release: () => void
}

/** Takes a lock that one instance at a time can hold, and keeps a connection for as long. Null if another instance has it. */
export const tryAdvisoryLock = async (pool: pg.Pool, name: string): Promise<HeldLock | null> => {
  const client = await pool.connect()
  let taken = false
  try {
    taken = (await client.query('SELECT pg_try_advisory_lock(hashtext($1)) AS taken', [name])).rows[0].taken
  } finally {
    if (!taken) {
      client.release()
    }
  }
  return taken ? { stillHeld: () => client.query('SELECT 1').then(() => true, () => false), release: () => client.release(true) } : null
}
