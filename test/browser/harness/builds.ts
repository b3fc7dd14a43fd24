import { createHash } from 'node:crypto'
import { once } from 'node:events'
import { existsSync, readFileSync, writeFileSync } from 'node:fs'
import path from 'node:path'
import { text } from 'node:stream/consumers'
import { runTool, type ToolRun } from '@hvilina/dev/launcher/tools'
import { ROOT } from '@hvilina/dev/settings'
import pg from 'pg'
import { globSync } from 'tinyglobby'
import { newDatabaseUrl } from '../../support/testDatabase'

/** Where the exported app looks for the console, on its own origin: one export then serves every worker. */
export const CONSOLE_PATH = '/console'

export const APP_FOLDER = path.join(ROOT, '.cache/app')
export const OFFICE_FOLDER = path.join(ROOT, '.cache/office')

const fingerprintOf = (folders: string[]): string => {
  const patterns = ['package-lock.json', 'packages', ...folders]
  const files = globSync(patterns, { cwd: ROOT, ignore: ['**/{node_modules,__tests__,dist}/**', '**/*.tsbuildinfo'] }).sort()
  return files.reduce((hash, file) => hash.update(file).update(readFileSync(path.join(ROOT, file))), createHash('sha1')).digest('hex')
}

/** Workers are processes, so they take turns through a PostgreSQL lock, which ends with its holder. */
const inTurn = async (name: string, work: () => Promise<void>): Promise<void> => {
  const client = new pg.Client(Object.assign(new URL(newDatabaseUrl()), { pathname: '/postgres' }).href)
  await client.connect()
  await client.query('SELECT pg_advisory_lock(hashtext($1))', [name]).then(work).finally(() => client.end())
}

/** A build is made again only if its sources have changed. */
const build = async (folder: string, sources: string[], run: ToolRun): Promise<void> => {
  const stamp = path.join(folder, fingerprintOf(sources))
  await inTurn(folder, async () => {
    if (!existsSync(stamp)) {
      const child = runTool(run, ['ignore', 'pipe', 'pipe'])
      const [[code], ...output] = await Promise.all([once(child, 'exit'), text(child.stdout!), text(child.stderr!)])
      if (code !== 0) {
        throw new Error(`${run.folder} did not build:\n${output.join('\n')}`)
      }
      writeFileSync(stamp, '')
    }
  })
}

export const buildApp = (): Promise<void> => build(APP_FOLDER, ['mobile', 'dev'], {
  tool: 'expo',
  folder: 'dev/browser',
  args: ['export', '--platform', 'web', '--no-minify', '--output-dir', APP_FOLDER],
  env: { EXPO_PUBLIC_CONSOLE_URL: CONSOLE_PATH },
})

export const buildOffice = (): Promise<void> =>
  build(OFFICE_FOLDER, ['admin'], { tool: 'vite', folder: 'admin', args: ['build', '--emptyOutDir', '--outDir', OFFICE_FOLDER] })
