import { once } from 'node:events'
import { cpSync, readFileSync, statSync } from 'node:fs'
import path from 'node:path'
import { runTool } from '@hvilina/dev/launcher/tools'
import { ROOT } from '@hvilina/dev/settings'
import { expect, test } from '@playwright/test'

const MOST_MEGABYTES = 6

const env = {
  EXPO_NO_DOTENV: '1',
  API_URL: 'https://api.example.com',
  APP_LINK_HOST: 'example.com',
  GOOGLE_MAPS_ANDROID_KEY: 'android-maps-key',
  GOOGLE_MAPS_IOS_KEY: 'ios-maps-key',
}

const expo = async (folder, ...args) => {
  const [code] = await once(runTool({ tool: 'expo', folder, args, env }, ['ignore', 'ignore', 'inherit']), 'exit')
  expect(code).toBe(0)
}

const namesIn = (text, pattern) => [...text.matchAll(pattern)].map(([, name]) => name).sort()

const inExport = (file) => test.info().outputPath('export', file)
const readJson = (file) => JSON.parse(readFileSync(inExport(file), 'utf8'))
const megabytesOf = (files) => [...new Set(files)].reduce((sum, file) => sum + statSync(inExport(file)).size, 0) / 1e6

/** Exports both platforms, and prints what each one weighs. */
const exportBundles = async (...flags) => {
  await expo('mobile', 'export', '-p', 'ios', '-p', 'android', ...flags, '--output-dir', inExport(''))
  return ['ios', 'android'].map((platform) => {
    const { bundle, assets } = readJson('metadata.json').fileMetadata[platform]
    const [code, files] = [[bundle], assets.map((asset) => asset.path)].map(megabytesOf)
    console.log(`${[platform, ...flags].join(' ')}: bundle ${code.toFixed(2)} MB, assets ${files.toFixed(2)} MB`)
    return { platform, bundle, megabytes: code + files }
  })
}

test(`a plain export's Hermes bundle and assets weigh at most ${MOST_MEGABYTES} MB on each platform`, async () => {
  for (const { platform, bundle, megabytes } of await exportBundles()) {
    expect(bundle).toMatch(/\.hbc$/)
    expect(megabytes, platform).toBeLessThanOrEqual(MOST_MEGABYTES)
  }
})

test('the iOS and Android bundles hold the phone\'s adapters, and nothing from dev/, test/ or the back office', async () => {
  for (const { bundle } of await exportBundles('--source-maps')) {
    const ours = readJson(`${bundle}.map`).sources.filter((source) => source.startsWith('/') && !source.includes('/node_modules/'))
    expect(ours).toContain('/mobile/device/index.ts')
    expect(ours.filter((source) => !/^\/(mobile|packages)\//.test(source) || /\/(__tests__|office)\//.test(source))).toEqual([])
  }
})

test('the native projects ask only for what the app uses, in three languages, and take their keys from the environment', async () => {
  // Prebuild writes into its project, so it gets a copy.
  const project = test.info().outputPath('mobile')
  cpSync(path.join(ROOT, 'mobile'), project, { recursive: true, filter: (file) => !/\/(node_modules|ios|android|tsconfig.json)$/.test(file) })
  await expo(path.relative(ROOT, project), 'prebuild', '--no-install')
  const read = (file) => readFileSync(path.join(project, file), 'utf8')

  const manifest = read('android/app/src/main/AndroidManifest.xml')
  expect(namesIn(manifest, /<uses-permission android:name="android\.permission\.(\w+)"(?![^>]*"remove")/g))
    .toEqual(['ACCESS_COARSE_LOCATION', 'ACCESS_FINE_LOCATION', 'CAMERA', 'INTERNET', 'VIBRATE'])
  expect(manifest).toContain('android-maps-key')
  expect(manifest).toContain('android:host="example.com" android:pathPrefix="/cars/"')

  const asked = ['Camera', 'LocationWhenInUse', 'PhotoLibrary']
  const plist = read('ios/Hvilina/Info.plist')
  expect(plist).toContain('ios-maps-key')
  for (const texts of [plist, ...['en', 'ru', 'be'].map((language) => read(`ios/Hvilina/Supporting/${language}.lproj/InfoPlist.strings`))]) {
    expect(namesIn(texts, /NS(\w+)UsageDescription/g)).toEqual(asked)
  }
})
