import type { Locator, Page } from '@playwright/test'
import { expect } from '../harness'

export const button = (page: Page, name: string | RegExp): Locator => page.getByRole('button', { name, exact: true })

export const heading = (page: Page, name: string): Locator => page.getByRole('heading', { name, exact: true })

/** Screens further down the stack stay in the page, hidden. */
export const expectText = (page: Page, text: string | RegExp): Promise<void> =>
  expect(page.getByText(text).filter({ visible: true }).first()).toBeVisible()

export const expectState = (page: Page, state: 'Driving' | 'Parked'): Promise<void> =>
  expect(page.getByRole('status').filter({ hasText: new RegExp(`${state}$`) })).toBeVisible()

export const photograph = async (page: Page, ...labels: string[]): Promise<void> => {
  for (const label of labels) {
    await button(page, `${label}: add a photo`).click()
    await button(page, 'Take the photo').click()
    await expect(button(page, `${label}: photo sent. Replace it`)).toBeVisible()
  }
}

/** The driver switches to another app and back, so the rental is read at once and no test waits for a poll. */
export const lookAgain = (page: Page): Promise<void> => page.evaluate(() => {
  for (const value of ['hidden', 'visible']) {
    Object.defineProperty(document, 'visibilityState', { value, configurable: true })
    document.dispatchEvent(new Event('visibilitychange'))
  }
})
