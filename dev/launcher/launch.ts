import { once } from 'node:events'
import path from 'node:path'
import { setTimeout as sleep } from 'node:timers/promises'
import { OFFICE_BASE } from '@hvilina/types'
import { type DevSettings, ROOT } from '../settings'
import { type Stack, startStack } from '../stack/startStack'
import StartError from '../StartError'
import { TEST_DRIVERS } from '../testLogins'
import { findLanAddress, type PortSetting, preflight } from './preflight'
import { runTool, type ToolRun } from './tools'

/** Where the app runs, if anywhere. */
type Mode = 'browser' | 'phone' | 'backend'

const BACKEND_PORTS: PortSetting[] = ['PORT', 'DEV_CONSOLE_PORT']

const bundlersOf = ({ DEV_APP_PORT, DEV_OFFICE_PORT }: DevSettings, mode: Mode, { backend, consoleUrl }: Stack): ToolRun[] => {
  const { hostname } = new URL(backend.ctx.config.publicUrl)
  const metro = (folder: string, flags: string[], env: NodeJS.ProcessEnv): ToolRun =>
    ({ tool: 'expo', folder, args: ['start', '--port', DEV_APP_PORT, ...flags], env })
  const office: ToolRun = {
    tool: 'vite',
    folder: 'admin',
    args: ['--host', '127.0.0.1', '--port', DEV_OFFICE_PORT, '--strictPort', '--logLevel', 'warn', '--clearScreen', 'false'],
    env: { BACKEND_URL: backend.url },
  }
  return {
    browser: [office, metro('dev/browser', ['--web', '--localhost'], { EXPO_PUBLIC_CONSOLE_URL: consoleUrl })],
    phone: [office, metro('dev/phone', ['--dev-client', '--lan'], { PORT: String(backend.port), REACT_NATIVE_PACKAGER_HOSTNAME: hostname })],
    backend: [],
  }[mode]
}

const announce = (lines: Record<string, string | undefined>): void => {
  const rows = Object.entries(lines).filter(([, text]) => text).map(([name, text]) => `  ${name.padEnd(13)}${text}`)
  console.log(['', 'Hvilina is running on made-up data. Ctrl-C stops all of it.', '', ...rows, ''].join('\n'))
}

const KNOCK_MS = 200

/** An address is printed only once it answers. */
const answers = (url: string): Promise<unknown> => fetch(url, { method: 'HEAD' }).catch(() => sleep(KNOCK_MS).then(() => answers(url)))

/** The listeners stay, because npm passes on a Ctrl-C that the terminal has already sent. */
const interrupted = (): Promise<unknown> => new Promise((resolve) => process.on('SIGINT', resolve).on('SIGTERM', resolve))

/** Runs the dev stack until it is interrupted or a bundler ends. */
export const launch = async (settings: DevSettings, mode: Mode): Promise<void> => {
  await preflight(settings, mode === 'backend' ? BACKEND_PORTS : [...BACKEND_PORTS, 'DEV_APP_PORT', 'DEV_OFFICE_PORT'])
  const lanAddress = mode === 'phone' ? settings.DEV_LAN_ADDRESS ?? findLanAddress() : undefined
  const links = mode === 'backend'
    ? {}
    : { app: `http://${lanAddress ?? 'localhost'}:${settings.DEV_APP_PORT}`, office: `http://localhost:${settings.DEV_OFFICE_PORT}${OFFICE_BASE}` }
  const dataFolder = path.join(ROOT, '.data', path.basename(new URL(settings.DATABASE_URL).pathname))

  const stack = await startStack(settings, { dataFolder, lanAddress, links })
  const bundlers = bundlersOf(settings, mode, stack).map((run) => runTool(run, ['ignore', 'inherit', 'inherit']))
  const exits = bundlers.map((bundler) => once(bundler, 'exit'))
  const ended = Promise.race([interrupted().then(() => [0]), ...exits])
  void Promise.all(Object.values(links).map(answers)).then(() => announce({
    App: links.app && `${links.app}  (${mode === 'phone' ? 'enter it in the development build' : 'the first load takes a while'})`,
    'Back office': links.office,
    'Dev console': stack.consoleUrl,
    API: stack.backend.url,
    'Test logins': `${TEST_DRIVERS[0].phone} and the others are in dev/testLogins.ts; the console shows them with their codes`,
  }))

  const [failure] = await ended
  bundlers.forEach((bundler) => bundler.kill())
  await Promise.all([stack.close(), ...exits])
  if (failure) {
    throw new StartError('A bundler stopped, so the rest did too: mend what it reports above, and start again.')
  }
}
