import { spawn } from 'node:child_process'
import { once } from 'node:events'
import { rmSync } from 'node:fs'
import { createServer } from 'node:net'
import path from 'node:path'
import { createDb, createPool } from '@hvilina/backend/models/database'
import listen from '@hvilina/backend/utils/listen'
import { DAY_MS } from '@hvilina/rules'
import { newDatabaseUrl } from '@hvilina/test/support/testDatabase'
import { until } from '@hvilina/test/support/until'
import { systemApi } from '@hvilina/types'
import { createApiClient } from '../apiClient'
import { isNearTestDriver } from '../city/landmarks'
import { preflight } from '../launcher/preflight'
import { readSettings, ROOT } from '../settings'
import { dropDatabase } from '../standins/database'

const FIRST_START_MS = 180_000

describe('a start that cannot work says what to do', () => {
  it('for a taken port, and for a PostgreSQL that is not there', async () => {
    const squatter = createServer()
    const port = await listen(squatter, '127.0.0.1', 0)
    await expect(preflight({ DEV_APP_PORT: port }, ['DEV_APP_PORT']))
      .rejects.toThrow(`Port ${port} is taken: stop what uses it, or set DEV_APP_PORT to another port.`)

    await once(squatter.close(), 'close')
    await expect(preflight({ DATABASE_URL: `postgres://me:secret@127.0.0.1:${port}/dev` }, []))
      .rejects.toThrow(`No PostgreSQL server answers at 127.0.0.1:${port}: start one, or set DATABASE_URL to where yours is.`)
  })

  it('for a login that PostgreSQL refuses', async () => {
    const url = Object.assign(new URL(newDatabaseUrl()), { username: 'nobody_of_this_name' })
    await expect(preflight({ DATABASE_URL: url.href }, [])).rejects.toThrow(/nobody_of_this_name.*set DATABASE_URL/)
  })

  it('for a wrong setting, while an empty one counts as unset', () => {
    expect(() => readSettings({ PORT: 'eighty', DEV_SEED: 'huge' })).toThrow(/^Mend or unset PORT .* and DEV_SEED /)
    expect(readSettings({ PORT: '', CITY_DIR: '' })).toEqual(readSettings({}))
  })
})

describe('a first start', () => {
  const DATABASE_URL = newDatabaseUrl()
  const db = createDb(createPool(DATABASE_URL, 1, console))
  let launcher

  const run = (...args) => {
    const env = { ...process.env, DATABASE_URL, PORT: '0', DEV_CONSOLE_PORT: '0', DEV_SEED: 'full', CITY_DIR: '' }
    const child = spawn(process.execPath, ['--import', 'tsx', ...args], { cwd: ROOT, env, stdio: ['ignore', 'pipe', 'inherit'] })
    const running = { child, printed: '', exited: once(child, 'close').then(([code]) => code) }
    child.stdout.on('data', (text) => (running.printed += text))
    return running
  }

  beforeAll(async () => {
    launcher = run('dev/index.ts', '--backend-only')
    await until(() => launcher.printed.includes('Test logins') || launcher.child.exitCode !== null, FIRST_START_MS)
  }, FIRST_START_MS)

  afterAll(async () => {
    launcher.child.kill()
    await Promise.all([launcher.exited, db.destroy()])
    await dropDatabase(DATABASE_URL)
    rmSync(path.join(ROOT, '.data', new URL(DATABASE_URL).pathname), { recursive: true })
  })

  it('prints an address that answers, and where the logins are', async () => {
    expect(launcher.printed).toContain('dev/testLogins.ts')
    expect(await createApiClient(/API +(\S+)/.exec(launcher.printed)[1])(systemApi.health)).toMatchObject({ ok: true })
  })

  it('has a month of trips, with applicants, disputes, refunds and debts', async () => {
    const rows = (table, where = {}) => db.selectFrom(table).selectAll().where((eb) => eb.and(where)).execute()
    const ages = (await rows('rentals', { state: 'finished' })).map(({ endedAt }) => (Date.now() - endedAt) / DAY_MS)
    expect(new Set(ages.map(Math.floor)).size).toBeGreaterThan(27)
    expect(await rows('users', { status: 'pending' })).toHaveLength(6)
    expect(await rows('disputes')).toHaveLength(7)
    expect(await rows('refunds', { status: 'refunded' })).toHaveLength(3)
    expect((await rows('charges', { status: 'debt' })).length).toBeGreaterThan(2)
  })

  it('has drivers who ride by themselves, and leave the cars near the test driver alone', async () => {
    const starts = db.selectFrom('rentals').select('startReading').where('state', '=', 'driving')
    await until(async () => (await starts.execute()).length >= 5)
    expect((await starts.execute()).filter(({ startReading }) => isNearTestDriver(startReading))).toEqual([])
  })

  it('stops on Ctrl-C with nothing logged, and leaves books that reconcile', async () => {
    launcher.child.kill('SIGINT')
    expect(await launcher.exited).toBe(0)
    expect(launcher.printed).not.toContain('"level"')

    const reconcile = run('dev/reconcile.ts')
    expect(await reconcile.exited).toBe(0)
    expect(reconcile.printed).toContain('Faults: 0')
  })
})
