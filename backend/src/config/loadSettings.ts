import dotenv from 'dotenv'
import { readSettings, type Settings } from './env.config'

/** For entry points, which run from the repository's root: the settings, or the end of the process with a list of what to mend. */
const loadSettings = (): Settings => {
  dotenv.config({ path: 'backend/.env', quiet: true })
  try {
    return readSettings(process.env)
  } catch (error) {
    process.stderr.write(`${(error as Error).message}\n`)
    return process.exit(1)
  }
}

export default loadSettings
