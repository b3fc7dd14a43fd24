import { parsePhone } from '@hvilina/format'
import { SECOND_MS } from '@hvilina/rules'
import type { ReplyOf } from '@hvilina/types'
import type { DevClock } from '../standins/clock'
import type { Sms } from '../standins/smsInbox'
import { storeClock } from '../stack/storedClock'
import { SIMULATED_PHONE_PREFIX, TEST_DRIVERS, TEST_OPERATOR_PASSWORD, TEST_OPERATORS, testOperatorCode } from '../testLogins'
import { consoleApi } from './consoleApi'
import { route } from './route'

const readingOf = (clock: DevClock): ReplyOf<typeof consoleApi.clock> => ({ now: clock.now().toISOString(), frozen: clock.isFrozen() })

/** Notices to the simulated drivers would bury the rest. A sign-in code was always asked for by a person. */
const isWorthShowing = ({ phone, text }: Sms): boolean => !phone.startsWith(SIMULATED_PHONE_PREFIX) || /^\d{6}\b/.test(text)

export default [
  route(consoleApi.sms, ({ backend: { sms, ctx } }, { query: { phone } }) => (phone
    ? sms.read(parsePhone(phone, ctx.config.country.region) ?? phone)
    : sms.read().filter(isWorthShowing))),
  route(consoleApi.clock, ({ backend }) => readingOf(backend.clock)),
  route(consoleApi.setClock, async ({ backend, fleet, settle }, { body }) => {
    const { clock } = backend
    clock.setFrozen(body.frozen ?? clock.isFrozen())
    clock.advance(Math.round((body.advanceSeconds ?? 0) * SECOND_MS))
    fleet.catchUp()
    await Promise.all([storeClock(backend), settle()])
    await backend.catchUp()
    return readingOf(clock)
  }),
  route(consoleApi.network, ({ network }) => ({ signal: network.signal })),
  route(consoleApi.setNetwork, ({ network }, { body }) => {
    network.signal = body.signal
    return body
  }),
  route(consoleApi.logins, () => ({
    drivers: TEST_DRIVERS.map(({ phone, note }) => ({ phone, note })),
    operators: {
      emails: Object.values(TEST_OPERATORS).map(({ email }) => email),
      password: TEST_OPERATOR_PASSWORD,
      code: testOperatorCode(),
    },
  })),
  route(consoleApi.addresses, ({ addresses }) => addresses),
]
