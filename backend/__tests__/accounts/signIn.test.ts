import { accountApi, noticeApi, sessionApi } from '@hvilina/types'
import { newPhone, signIn, textedCode } from '@hvilina/test/support/applicants'
import { useWorld } from '@hvilina/test/support/world'

const gateway = { down: false }
const world = useWorld({
  adapt: (adapters) => ({
    ...adapters,
    sms: { send: (...sms) => (gateway.down ? Promise.reject(new Error('The gateway is down')) : adapters.sms.send(...sms)) },
  }),
})

const requestCode = async (phone = newPhone()) => {
  await world.guest.ok(accountApi.requestCode, { body: { phone } })
  const code = textedCode(world, phone)
  return { phone, code, wrong: code === '000000' ? '111111' : '000000' }
}

const verify = (phone, code) => world.guest.refusal(accountApi.verifyCode, { body: { phone, code } })
const SIGNED_IN = '200 undefined'

describe('a sign-in code', () => {
  test('leads to one account however the number and the code are typed', async () => {
    const users = []
    for (const phone of ['8 029 123-45-67', '+375 (29) 1234567', '375291234567']) {
      await world.guest.ok(accountApi.requestCode, { body: { phone } })
      const code = textedCode(world, '+375291234567').replace(/^\d{3}/, ' $& ')
      users.push((await world.guest.ok(accountApi.verifyCode, { body: { phone, code } })).user)
    }
    expect(users[0]).toMatchObject({ phone: '+375291234567', status: 'guest', debt: 0, hasCard: false })
    expect(users).toEqual([users[0], users[0], users[0]])
  })

  test.each(['12345', '+375 17 222-33-44', '+48 512 345 678', 'call me'])('is not sent to %s', async (phone) => {
    expect(await world.guest.refusal(accountApi.requestCode, { body: { phone } })).toBe('400 bad_phone')
  })

  test('is texted in the language of the request, which the new account keeps', async () => {
    const [phone, russian] = [newPhone(), world.clientWith({ 'Accept-Language': 'ru' })]
    await russian.ok(accountApi.requestCode, { body: { phone } })
    expect(world.backend.sms.read(phone)[0].text).toContain('ваш код')
    expect((await russian.ok(accountApi.verifyCode, { body: { phone, code: textedCode(world, phone) } })).user.language).toBe('ru')
  })

  test('works once, also when it is sent ten times at once', async () => {
    const { phone, code } = await requestCode()
    const answers = await Promise.all(Array.from({ length: 10 }, () => verify(phone, code)))
    expect(answers.sort()).toEqual([SIGNED_IN, ...Array(9).fill('400 code_expired')])
  })

  test('survives four wrong tries', async () => {
    const { phone, code, wrong } = await requestCode()
    expect(await Promise.all([1, 2, 3, 4].map(() => verify(phone, wrong)))).toEqual(Array(4).fill('400 wrong_code'))
    expect(await verify(phone, code)).toBe(SIGNED_IN)
  })

  test('dies after five wrong tries, also when thirty race', async () => {
    const { phone, code, wrong } = await requestCode()
    const answers = await Promise.all(Array.from({ length: 30 }, () => verify(phone, wrong)))
    expect(answers.filter((answer) => answer === '400 wrong_code')).toHaveLength(5)
    expect(await verify(phone, code)).toBe('400 code_expired')
  })

  test('lasts five minutes', async () => {
    const [early, late] = [await requestCode(), await requestCode()]
    await world.advance({ minutes: 4, seconds: 59 })
    expect(await verify(early.phone, early.code)).toBe(SIGNED_IN)
    world.backend.clock.advance(1000)
    expect(await verify(late.phone, late.code)).toBe('400 code_expired')
  })

  test('goes to one phone five times at most, however the requests race', async () => {
    const phone = newPhone()
    const answers = await Promise.all(Array.from({ length: 12 }, () => world.guest.refusal(accountApi.requestCode, { body: { phone } })))
    expect(answers.filter((answer) => answer === '429 too_many_requests')).toHaveLength(7)
    expect(world.backend.sms.read(phone)).toHaveLength(5)
  })

  test('that could not be texted says so, and leaves the last one working', async () => {
    const { phone, code } = await requestCode()
    gateway.down = true
    const answer = await world.guest.refusal(accountApi.requestCode, { body: { phone } })
    gateway.down = false
    expect([answer, await verify(phone, code)]).toEqual(['503 sms_unavailable', SIGNED_IN])
  })
})

describe('a session', () => {
  test('ends at sign-out', async () => {
    const user = await signIn(world)
    await user.ok(accountApi.signOut)
    expect(await user.refusal(accountApi.me)).toBe('401 not_signed_in')
  })

  test('on a new phone is reported to the owner, who can end it', async () => {
    const owner = await signIn(world, newPhone(), 'Pixel 8')
    expect(await owner.ok(noticeApi.poll)).toEqual([])
    await world.advance({ minutes: 1 })
    const stranger = await signIn(world, owner.phone, 'iPhone')
    await world.backend.settle()

    expect(await owner.ok(noticeApi.poll)).toMatchObject([{ kind: 'new_sign_in' }])
    expect(world.backend.sms.read(owner.phone)[0].text).toContain('Sign-in on another phone')
    expect(await owner.ok(sessionApi.list)).toMatchObject([{ deviceName: 'iPhone', current: false }, { deviceName: 'Pixel 8', current: true }])

    await owner.ok(sessionApi.endOthers)
    expect(await stranger.refusal(accountApi.me)).toBe('401 not_signed_in')
    expect(await owner.ok(sessionApi.list)).toHaveLength(1)
  })

  test('lasts for as long as it is used, and is forgotten after 180 idle days', async () => {
    const [regular, idle] = [await signIn(world), await signIn(world)]
    await world.advance({ days: 179 })
    await regular.ok(accountApi.me)
    world.backend.clock.advance(2 * 24 * 3_600_000)
    expect([await regular.refusal(accountApi.me), await idle.refusal(accountApi.me)]).toEqual([SIGNED_IN, '401 not_signed_in'])

    await world.backend.catchUp()
    expect(await world.db.selectFrom('sessions').select('userId').execute()).toEqual([{ userId: regular.id }])
    expect(await world.db.selectFrom('signInCodes').selectAll().execute()).toEqual([])
  })
})

describe('with three codes an address and thirty overall', () => {
  const strict = useWorld({ config: { sharedLimitScale: 0.03, trustedProxies: 1 }, emptyCity: true })
  const ask = async (address, phone = newPhone()) =>
    (await strict.guest.call(accountApi.requestCode, { body: { phone }, headers: { 'X-Forwarded-For': address } })).status

  test('a flood stops at each limit, and a driver behind the same address still gets a code', async () => {
    const fromOne = await Promise.all([1, 2, 3, 4, 5].map((forged) => ask(`198.51.100.${forged}, 192.0.2.1`)))
    expect(fromOne.sort()).toEqual([204, 204, 204, 429, 429])
    const fromMany = await Promise.all(Array.from({ length: 40 }, (_, host) => ask(`203.0.113.${host}`)))
    expect(fromMany.filter((status) => status === 204)).toHaveLength(27)

    expect(await ask('192.0.2.1', (await strict.newDriver()).phone)).toBe(204)
  })
})
