import { createServer } from 'node:http'
import listen from '@hvilina/backend/utils/listen'
import { type Handset, HANDSET_KEY } from '@hvilina/dev/handset'
import { createTestOperator } from '@hvilina/dev/seed/operators'
import { type Language, OFFICE_BASE, OFFICE_COOKIE, type Role } from '@hvilina/types'
import { type BrowserContextOptions, expect, type Page } from '@playwright/test'
import express from 'express'
import { APP_FOLDER, buildApp, buildOffice, CONSOLE_PATH } from './builds'
import { test as base } from './stackFixtures'

const BUILD_MS = 900_000
const PHONE = { width: 390, height: 844 }
export const MONITOR = { width: 1440, height: 900 }

interface Look {
  path?: string
  language?: Language
  scheme?: 'light' | 'dark'
  /** Anything else of the browser, such as `viewport` or `timezoneId`. */
  browser?: BrowserContextOptions
}

interface PageFixtures {
  /** A page in a browser profile of its own. An error that the page does not catch fails the test. */
  newPage: (look: Look) => Promise<Page>
  /** The app on a phone-sized window: as a guest, or signed in as `driver`. */
  openApp: (options?: Look & Partial<Handset> & { driver?: { token: string } }) => Promise<Page>
  /** The back office, as a new operator of this role: an admin by default, and signed out with null. `path` has no leading slash. */
  openOffice: (options?: Look & { role?: Role | null }) => Promise<Page>
}

/** Changes the phone under a running app: its position, say, or a permission. */
export const setHandset = (page: Page, change: Partial<Handset>): Promise<void> => page.evaluate(([key, state]) => {
  const stored = JSON.parse(localStorage.getItem(key)!)
  localStorage.setItem(key, JSON.stringify({ ...stored, state: { ...stored.state, ...state } }))
  dispatchEvent(new StorageEvent('storage', { key }))
}, [HANDSET_KEY, change] as const)

export const test = base.extend<PageFixtures, { appUrl: string, officeUrl: string }>({
  appUrl: [async ({ stack }, use) => {
    await buildApp()
    const server = createServer(express()
      .use(CONSOLE_PATH, (req, res) => res.redirect(308, stack.consoleUrl + req.url))
      .use(express.static(APP_FOLDER), (_req, res) => res.sendFile('index.html', { root: APP_FOLDER })))
    await use(`http://127.0.0.1:${await listen(server, '127.0.0.1', 0)}`)
    server.close().closeAllConnections()
  }, { scope: 'worker', timeout: BUILD_MS }],

  officeUrl: [async ({ stack }, use) => {
    await buildOffice()
    await use(stack.backend.url + OFFICE_BASE)
  }, { scope: 'worker', timeout: BUILD_MS }],

  newPage: async ({ browser }, use) => {
    const pages: Page[] = []
    const errors: unknown[] = []
    await use(async ({ language = 'en', scheme = 'light', browser: options }) => {
      const page = await browser.newContext({ locale: language, colorScheme: scheme, ...options }).then((context) => context.newPage())
      pages.push(page.on('pageerror', (error) => errors.push(error.stack)))
      return page
    })
    await Promise.all(pages.map((page) => page.context().close()))
    expect(errors).toEqual([])
  },

  openApp: ({ appUrl, newPage }, use) => use(async ({ driver, path = '/', language, scheme, browser, ...handset } = {}) => {
    const localStorage = [{ name: HANDSET_KEY, value: JSON.stringify({ version: 0, state: { token: driver?.token, ...handset } }) }]
    const storageState = { cookies: [], origins: [{ origin: appUrl, localStorage }] }
    const page = await newPage({ language, scheme, browser: { baseURL: appUrl, viewport: PHONE, storageState, ...browser } })
    await page.goto(path)
    return page
  }),

  openOffice: ({ officeUrl, newPage, stack }, use) => use(async ({ role = 'admin', path = '', browser, ...look } = {}) => {
    const page = await newPage({ ...look, browser: { baseURL: officeUrl, viewport: MONITOR, ...browser } })
    if (role) {
      const { token } = await createTestOperator(stack.backend.ctx, role)
      await page.context().addCookies([{ name: OFFICE_COOKIE, value: token, url: new URL(officeUrl).origin }])
    }
    await page.goto(path)
    return page
  }),
})
