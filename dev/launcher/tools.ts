import { type ChildProcess, spawn, type StdioOptions } from 'node:child_process'
import path from 'node:path'
import { ROOT } from '../settings'

const TOOLS = {
  expo: {
    script: 'node_modules/expo/bin/cli',
    env: { EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', EXPO_UNSTABLE_HEADLESS: '1', EXPO_NO_TYPESCRIPT_SETUP: '1', BROWSER: 'none' },
  },
  vite: { script: 'node_modules/vite/bin/vite.js', env: { VITE_CONFIG_NATIVE_IGNORE_WARNING: 'true' } },
}

export interface ToolRun {
  tool: keyof typeof TOOLS
  /** From the repository's root. */
  folder: string
  args: (string | number)[]
  env?: NodeJS.ProcessEnv
}

/** Runs a bundler with no shell between, so that ending the child ends the bundler. */
export const runTool = ({ tool, folder, args, env }: ToolRun, stdio: StdioOptions): ChildProcess => spawn(
  process.execPath,
  [path.join(ROOT, TOOLS[tool].script), ...args.map(String)],
  { cwd: path.join(ROOT, folder), env: { ...process.env, ...TOOLS[tool].env, ...env }, stdio },
)
