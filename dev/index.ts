import path from 'node:path'
import { parseArgs } from 'node:util'
import { config } from 'dotenv'
import { launch } from './launcher/launch'
import { readSettings, ROOT } from './settings'
import StartError from './StartError'

config({ path: path.join(ROOT, '.env'), quiet: true })
const { values: flags } = parseArgs({ options: { phone: { type: 'boolean' }, 'backend-only': { type: 'boolean' } } })
const appMode = flags.phone ? 'phone' : 'browser'

try {
  await launch(readSettings(process.env), flags['backend-only'] ? 'backend' : appMode)
  process.exit()
} catch (error) {
  console.error(error instanceof StartError ? error.message : error)
  process.exit(1)
}
