import { mkdirSync } from 'node:fs'
import path from 'node:path'
import { ROOT } from '@hvilina/dev/settings'
import { palettes } from '@hvilina/theme'
import type { Page } from '@playwright/test'
import sharp, { type Sharp } from 'sharp'

const FOLDER = path.join(ROOT, 'docs/images')
const GAP_PX = 36
const CORNER_PX = 48
/** A map has stopped moving and its tiles have faded in by then. */
const CALM_MS = 1500

export const shoot = async (page: Page): Promise<Buffer> => {
  await page.waitForTimeout(CALM_MS)
  return page.screenshot()
}

const save = (name: string, image: Sharp): Promise<unknown> => {
  mkdirSync(FOLDER, { recursive: true })
  return image.webp({ quality: 85, smartSubsample: true }).toFile(path.join(FOLDER, `${name}.webp`))
}

export const saveWindow = (name: string, shot: Buffer): Promise<unknown> => save(name, sharp(shot))

/** Phone screens side by side, with rounded corners. */
export const savePhones = async (name: string, shots: Buffer[]): Promise<unknown> => {
  const { width, height } = await sharp(shots[0]).metadata()
  const corners = Buffer.from(`<svg width="${width}" height="${height}"><rect width="100%" height="100%" rx="${CORNER_PX}"/></svg>`)
  const phones = await Promise.all(shots.map((shot) => sharp(shot).composite([{ input: corners, blend: 'dest-in' }]).toBuffer()))
  const size = { width: shots.length * (width + GAP_PX) + GAP_PX, height: height + 2 * GAP_PX }
  return save(name, sharp({ create: { ...size, channels: 3, background: palettes.light.brand } })
    .composite(phones.map((input, index) => ({ input, left: GAP_PX + index * (width + GAP_PX), top: GAP_PX }))))
}
