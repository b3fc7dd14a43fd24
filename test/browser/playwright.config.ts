import { existsSync } from 'node:fs'
import path from 'node:path'
import { defineConfig } from '@playwright/test'

const onPath = (names: string[]): string | undefined =>
  names.flatMap((name) => (process.env.PATH ?? '').split(path.delimiter).map((folder) => path.join(folder, name))).find(existsSync)

const executablePath = process.env.CHROMIUM_PATH ?? onPath(['chromium', 'chromium-browser', 'google-chrome'])
if (!executablePath) {
  throw new Error('No Chromium is on PATH: install it, or set CHROMIUM_PATH to where it is.')
}

export default defineConfig({
  testMatch: '**/*.spec.ts',
  outputDir: '../../test-results',
  // Each worker runs a backend and a browser.
  workers: 2,
  // Limits for a busy machine: no test waits for time to pass.
  timeout: 180_000,
  expect: { timeout: 30_000 },
  forbidOnly: Boolean(process.env.CI),
  reporter: 'list',
  use: {
    actionTimeout: 30_000,
    screenshot: 'only-on-failure',
    launchOptions: {
      executablePath,
      args: [
        // No name resolves but this machine's own.
        '--host-resolver-rules=MAP * ~NOTFOUND, EXCLUDE localhost, EXCLUDE 127.0.0.1',
        '--no-proxy-server',
        '--use-fake-device-for-media-stream',
        '--use-fake-ui-for-media-stream',
        '--disable-gpu',
      ],
    },
  },
})
