import { once } from 'node:events'
import { cpSync, readFileSync, statSync } from 'node:fs'
import path from 'node:path'
import { runTool } from '@hvilina/dev/launcher/tools'
import { ROOT } from '@hvilina/dev/settings'
import { expect, test } from '@playwright/test'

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

test('the iOS and Android bundles hold the phone\'s adapters, and nothing from dev/ or test/', async () => {
  const inExport = (file) => test.info().outputPath('export', file)
  await expo('mobile', 'export', '-p', 'ios', '-p', 'android', '--source-maps', '--output-dir', inExport(''))

  const { fileMetadata } = JSON.parse(readFileSync(inExport('metadata.json'), 'utf8'))
  for (const platform of ['ios', 'android']) {
    const { bundle, assets } = fileMetadata[platform]
    const { sources } = JSON.parse(readFileSync(inExport(`${bundle}.map`), 'utf8'))
    const ours = sources.filter((source) => source.startsWith('/') && !source.includes('/node_modules/'))
    expect(ours).toContain('/mobile/device/index.ts')
    expect(ours.filter((source) => !/^\/(mobile|packages)\//.test(source) || source.includes('__tests__'))).toEqual([])

    const megabytesOf = (files) => ([...new Set(files)].reduce((sum, file) => sum + statSync(inExport(file)).size, 0) / 1e6).toFixed(2)
    console.log(`${platform}: bundle ${megabytesOf([bundle])} MB, assets ${megabytesOf(assets.map((asset) => asset.path))} MB`)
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
