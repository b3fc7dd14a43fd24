import { readFileSync } from 'node:fs'
import { BELARUS } from '@hvilina/types'
import { parse } from 'dotenv'
import { releaseEnvironment } from '@hvilina/test/support/releaseEnvironment'
import { readSettings } from '../src/config/env.config'

const EXAMPLE = readFileSync('backend/.env.example', 'utf8')
const complete = releaseEnvironment()

const faultsOf = (environment) => {
  try {
    readSettings(environment)
    return []
  } catch (error) {
    return error.message.split('\n- ').slice(1)
  }
}

test('the example as it comes is refused with a list of just its blanks', () => {
  const blanks = Object.entries(parse(EXAMPLE)).filter(([, value]) => !value).map(([name]) => `${name} is missing`)
  expect(faultsOf(parse(EXAMPLE)).sort()).toEqual(blanks.sort())
})

test('the defaults are Belarus, a photo folder and no Passes, as the example shows them', () => {
  const settings = readSettings(complete)
  expect(settings).toMatchObject({ config: { host: '127.0.0.1', country: BELARUS }, bucket: undefined, purchases: undefined })
  expect(readSettings({ ...parse(EXAMPLE.replace(/^# (?=\w+=)/gm, '')), ...complete })).toEqual(settings)
})

test.each([
  ['SECRET', 'tooShort0123456789'],
  ['SECRET', 'changeme'.repeat(8)],
  ['SECRET', 'a secret for development only, known to everyone'],
  ['PUBLIC_URL', 'http://hvilina.example'],
  ['PUBLIC_URL', 'https://hvilina.example/api'],
  ['DATABASE_URL', 'mysql://root:hunter2@localhost/hvilina'],
  ['PORT', '80a'],
  ['PORT', '70000'],
  ['VAT_PCT', '20%'],
  ['TIME_ZONE', 'Europe/Mensk'],
  ['TIME_ZONE', '+03:00'],
  ['SUPPORT_PHONE', '8 017 000-00-00'],
])('%s=%s is refused by name, and its value is not shown', (name, value) => {
  const faults = faultsOf({ ...complete, [name]: value })
  expect(faults).toEqual([expect.stringMatching(`^${name} (must be|is too weak)`)])
  expect(faults[0]).not.toContain(value)
})

test('half of an optional part is refused, not ignored', () => {
  expect(faultsOf({ ...complete, PURCHASES_URL: 'https://verifier.example', S3_BUCKET: 'photos', PHOTO_DIR: '/srv/photos' })).toEqual([
    ...['PURCHASES_KEY', 'S3_URL', 'S3_ACCESS_KEY', 'S3_SECRET_KEY'].map((name) => `${name} is missing`),
    'PHOTO_DIR must be unset while photos go to S3',
  ])
})
