import path from 'node:path'
import printReconciliation from '@hvilina/backend/setup/reports/printReconciliation'
import { createLogger } from '@hvilina/backend/utils/logger'
import { config } from 'dotenv'
import { readSettings, ROOT } from './settings'
import { startProvider } from './standins/provider/startProvider'

config({ path: path.join(ROOT, '.env'), quiet: true })

try {
  const databaseUrl = readSettings(process.env).DATABASE_URL
  const provider = await startProvider({ databaseUrl, host: '127.0.0.1', publicUrl: 'http://localhost' }, createLogger('warn'))
  process.exitCode = await printReconciliation(databaseUrl, provider).finally(provider.close)
} catch (error) {
  const { message, code } = error as NodeJS.ErrnoException
  console.error(`The dev database could not be checked (${message || code}). Start PostgreSQL, and run \`npm run dev\` once to create it.`)
  process.exitCode = 1
}
