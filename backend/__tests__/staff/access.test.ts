import { randomUUID } from 'node:crypto'
import { CSRF_HEADER, OFFICE_COOKIE, officeSessionApi, operatorApi, UNATTENDED_HEADER } from '@hvilina/types'
import { sql } from 'kysely'
import { URI } from 'otpauth'
import { newOperator, officeHeaders } from '@hvilina/test/support/operators'
import { useWorld } from '@hvilina/test/support/world'
import * as InvitationService from '../../src/services/staff/InvitationService'

const world = useWorld({ config: { publicUrl: 'https://hvilina.example', trustedProxies: 1, sharedLimitScale: 1 } })
const reason = 'The rota changed'
const password = 'длинная фраза, в которой больше семидесяти двух байтов'
const { invitation, join, me, signIn, signOut } = officeSessionApi

let admin
beforeAll(async () => {
  admin = await newOperator(world)
})

const tokenOf = (path) => path.split('#')[1]
const cookiesOf = (response) => response.headers['set-cookie'].map((cookie) => cookie.split(';')[0]).join('; ')
const invite = async () =>
  (await admin.ok(operatorApi.invite, { body: { name: 'Vera Lis', email: `${randomUUID()}@hvilina.example`, role: 'support', reason } })).path

/** Joins by a link. `credentials` hold the next code, since joining has used the present one. */
const accept = async (path) => {
  const token = tokenOf(path)
  const { operator, totpUri } = await world.guest.ok(invitation, { body: { token } })
  const codeAt = (offsetMs) => URI.parse(totpUri).generate({ timestamp: Date.now() + offsetMs })
  const response = await world.guest.call(join, { body: { token, password, code: codeAt(0) } })
  const browser = world.clientWith({ Cookie: cookiesOf(response), [CSRF_HEADER]: '1' })
  return { ...operator, ...browser, response, totpUri, codeAt, credentials: { email: operator.email, password, code: codeAt(30_000) } }
}

const age = (table, column, interval, where) =>
  world.db.updateTable(table).set({ [column]: sql`${sql.ref(column)} - ${interval}::interval` }).where((all) => all.and(where)).execute()

describe('an invitation', () => {
  test('works once, and gives a cookie that neither scripts nor other sites can use', async () => {
    const path = await invite()
    const vera = await accept(path)
    expect(await vera.ok(me)).toMatchObject({ name: 'Vera Lis', role: 'support' })
    expect(vera.response.headers['set-cookie'][0]).toMatch(/^hvilina_office=[\w-]{43}; Path=\/office; HttpOnly; Secure; SameSite=Strict$/)
    expect(await world.guest.refusal(invitation, { body: { token: tokenOf(path) } })).toBe('410 invitation_void')

    const stored = JSON.stringify(await Promise.all(['operators', 'operatorSessions'].map((table) => world.db.selectFrom(table).selectAll().execute())))
    const secrets = [password, new URL(vera.totpUri).searchParams.get('secret'), /=([\w-]+)/.exec(cookiesOf(vera.response))[1]]
    expect(secrets.filter((secret) => stored.includes(secret))).toEqual([])
  })

  test('outlasts a wrong code and a short password, but not two days', async () => {
    const token = tokenOf(await invite())
    expect(await world.guest.refusal(join, { body: { token, password, code: '000000' } })).toBe('400 wrong_authenticator_code')
    expect(await world.guest.refusal(join, { body: { token, password: 'too short', code: '000000' } })).toBe('400 invalid_input')
    const { operator } = await world.guest.ok(invitation, { body: { token } })
    await age('operators', 'invitedAt', '49 hours', { id: operator.id })
    expect(await world.guest.refusal(invitation, { body: { token } })).toBe('410 invitation_void')
  })

  test('is refused for an email on the staff, in any case', async () => {
    const body = { name: 'Twin', email: ` ${admin.email.toUpperCase()}`, role: 'fleet', reason }
    expect(await admin.refusal(operatorApi.invite, { body })).toBe('409 email_taken')
  })
})

describe('signing in', () => {
  test('gives one answer to whatever is wrong, and takes a code only once', async () => {
    const { credentials, codeAt } = await accept(await invite())
    const mistakes = [{ email: 'nobody@hvilina.example' }, { password: `${password}!` }, { code: codeAt(-120_000) }]
    const refusals = await Promise.all(mistakes.map((mistake) => world.guest.refusal(signIn, { body: { ...credentials, ...mistake } })))
    expect(refusals).toEqual(Array(3).fill('401 wrong_sign_in'))

    const body = { ...credentials, email: credentials.email.toUpperCase(), code: credentials.code.replace(/^\d{3}/, '$& ') }
    const answers = await Promise.all([world.guest.call(signIn, { body }), world.guest.call(signIn, { body })])
    expect(answers.map((answer) => answer.body.code ?? answer.body.role).sort()).toEqual(['authenticator_code_used', 'support'])
  })

  test('stops a guesser who changes address, and still lets the operator in at their own desk', async () => {
    const vera = await accept(await invite())
    const guess = (_, host) => world.clientWith({ 'X-Forwarded-For': `192.0.2.${host}`, Cookie: `${cookiesOf(vera.response)}${host}` })
      .refusal(signIn, { body: { ...vera.credentials, password: 'a guess' } })
    const refusals = await Promise.all(Array.from({ length: 12 }, guess))
    expect(refusals.filter((refusal) => refusal === '429 too_many_requests')).toHaveLength(2)
    expect(await vera.ok(signIn, { body: vera.credentials })).toMatchObject({ id: vera.id })
  })
})

describe('a session', () => {
  test('changes nothing without the header that another site cannot send, and ends at sign-out', async () => {
    const operator = await newOperator(world, 'fleet')
    const otherSite = world.clientWith({ Cookie: `${OFFICE_COOKIE}=${operator.token}` })
    expect(await otherSite.refusal(signOut)).toBe('403 forbidden')
    await operator.ok(signOut)
    expect(await operator.refusal(me)).toBe('401 not_signed_in')
    expect(await world.clientWith({ Cookie: `${OFFICE_COOKIE}=j:{"a":1}` }).refusal(me)).toBe('401 not_signed_in')
  })

  test('lives on while someone works, and not on the polls of an abandoned desk', async () => {
    const operator = await newOperator(world, 'fleet')
    const abandoned = world.clientWith({ ...officeHeaders(operator.token), [UNATTENDED_HEADER]: '1' })
    const statuses = []
    for (const client of [operator, operator, abandoned, abandoned]) {
      await age('operatorSessions', 'activeAt', '40 minutes', { operatorId: operator.id })
      statuses.push((await client.call(me)).status)
    }
    expect(statuses).toEqual([200, 200, 200, 401])
  })

  test('ends after twelve hours, however busy', async () => {
    const operator = await newOperator(world, 'fleet')
    await age('operatorSessions', 'createdAt', '12 hours 1 second', { operatorId: operator.id })
    expect(await operator.refusal(me)).toBe('401 not_signed_in')
  })
})

describe('an administrator', () => {
  test('changes a role at once', async () => {
    const operator = await newOperator(world, 'admin')
    await admin.ok(operatorApi.setRole, { params: operator, body: { role: 'support', reason } })
    expect(await operator.refusal(operatorApi.list)).toBe('403 forbidden')
    expect((await admin.deeds()).at(-1)).toMatchObject({ action: 'operator.change_role', subjectId: operator.id, reason })
  })

  test('shuts an operator out, and the old session stays dead when they are let back in', async () => {
    const vera = await accept(await invite())
    await admin.ok(operatorApi.setDisabled, { params: vera, body: { disabled: true, reason } })
    expect(await vera.refusal(signIn, { body: vera.credentials })).toBe('401 wrong_sign_in')
    await admin.ok(operatorApi.setDisabled, { params: vera, body: { disabled: false, reason } })
    expect(await vera.refusal(me)).toBe('401 not_signed_in')
    expect(await vera.ok(signIn, { body: vera.credentials })).toMatchObject({ id: vera.id })
  })

  test('resets a password, an authenticator and the sessions together', async () => {
    const vera = await accept(await invite())
    const { path } = await admin.ok(operatorApi.reset, { params: vera, body: { reason } })
    expect(await vera.refusal(me)).toBe('401 not_signed_in')
    expect(await vera.refusal(signIn, { body: vera.credentials })).toBe('401 wrong_sign_in')
    expect((await accept(path)).totpUri).not.toBe(vera.totpUri)
  })

  test('is always left, even when the last two step down at once', async () => {
    const pair = [admin, await newOperator(world)]
    const answers = await Promise.all(pair.map((one) => one.call(operatorApi.setRole, { params: one, body: { role: 'fleet', reason } })))
    expect(answers.map(({ status }) => status).sort()).toEqual([204, 409])
    admin = pair[answers.findIndex(({ status }) => status === 409)]
    expect(await admin.refusal(operatorApi.setDisabled, { params: admin, body: { disabled: true, reason } })).toBe('409 last_admin')
    expect(await admin.refusal(operatorApi.reset, { params: admin, body: { reason } })).toBe('409 last_admin')
  })

  test('who is locked out gets a new link from the command line', async () => {
    const back = await accept(await InvitationService.appointAdmin(world.ctx, { name: admin.name, email: admin.email }))
    expect(await back.ok(me)).toMatchObject({ id: admin.id, role: 'admin' })
    expect(await admin.refusal(me)).toBe('401 not_signed_in')
  })
})
