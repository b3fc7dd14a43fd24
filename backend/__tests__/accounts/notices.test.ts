import { createServer } from 'node:http'
import { accountApi, noticeApi } from '@hvilina/types'
import { useWorld } from '@hvilina/test/support/world'
import kannelSmsGateway from '../../src/adapters/kannelSmsGateway'
import * as NoticeService from '../../src/services/accounts/NoticeService'
import * as SmsOutboxService from '../../src/services/accounts/SmsOutboxService'
import { inTransaction } from '../../src/services/context'
import listen from '../../src/utils/listen'

// The answers of Kannel's sendsms, as its source gives them.
const ACCEPTED = [202, '0: Accepted for delivery']
const QUEUED = [202, '3: Queued for later delivery']
const DOWN = [503, 'Temporal failure, try again later.']

const kannel = { answer: ACCEPTED, taken: [], warnings: [], url: '' }
const server = createServer((req, res) => {
  const [status, body] = kannel.answer
  if (status === 202) {
    kannel.taken.push(Object.fromEntries(new URL(req.url, kannel.url).searchParams))
  }
  res.writeHead(status).end(body)
})
beforeAll(async () => {
  kannel.url = `http://127.0.0.1:${await listen(server, '127.0.0.1', 0)}/cgi-bin/sendsms`
})
afterAll(() => void server.close())

const account = { username: 'hvilina', password: 'p&ss w+rd', from: 'Hvilina' }
const log = { warn: (line) => kannel.warnings.push(line) }
const world = useWorld({ adapt: (adapters) => ({ ...adapters, sms: kannelSmsGateway({ ...account, url: kannel.url }, log) }) })

let driver
beforeEach(async () => {
  Object.assign(kannel, { answer: ACCEPTED, taken: [] })
  driver = await world.newDriver({ card: 'none' })
})

const notify = async (...kinds) => {
  await inTransaction(world.ctx, async (tx) => {
    for (const kind of kinds) {
      await NoticeService.notify(tx, { userId: driver.id, kind })
    }
  })
  await world.backend.settle()
}

const kindsOf = (notices) => notices.map(({ kind }) => kind)

test('a poll gives what came after the last notice seen, in the language asked for', async () => {
  await notify('approved', 'unblocked')
  const [first, second] = await driver.ok(noticeApi.poll, { headers: { 'Accept-Language': 'be' } })
  expect(first).toMatchObject({ kind: 'approved', title: 'Заяўка ўхвалена' })
  expect(kindsOf(await driver.ok(noticeApi.poll, { query: { since: first.id } }))).toEqual(['unblocked'])
  expect(await driver.ok(noticeApi.poll, { query: { since: second.id } })).toEqual([])
  expect(await (await world.newDriver()).ok(noticeApi.poll)).toEqual([])
})

test('the inbox is paged, newest first, and a notice that comes later stays unread', async () => {
  await notify(...Array(24).fill('bonus_credited'))
  const seen = await driver.ok(noticeApi.inbox)
  await notify('approved')
  await driver.ok(noticeApi.markRead, { body: { upTo: seen.items[0].id } })

  const { items, next } = await driver.ok(noticeApi.inbox)
  expect(kindsOf(items.filter(({ read }) => !read))).toEqual(['approved'])
  expect(await driver.ok(noticeApi.inbox, { query: { cursor: next } })).toMatchObject({ items: Array(5).fill({ read: true }), next: null })
})

test('settings silence push and SMS, but not the inbox or a warning about safety', async () => {
  await driver.ok(accountApi.setPreferences, { body: { notifications: { reminders: false } } })
  const { notifications } = await driver.ok(accountApi.setPreferences, { body: { notifications: { sms: false } } })
  expect(notifications).toEqual({ reminders: false, bonuses: true, sms: false })

  await notify('parked_long', 'approved', 'zone_warning')
  expect(kindsOf(await driver.ok(noticeApi.poll))).toEqual(['approved', 'zone_warning'])
  expect((await driver.ok(noticeApi.inbox)).items).toHaveLength(3)
  expect(kannel.taken).toMatchObject([{ text: expect.stringContaining('travel zone') }])
})

test('a notice that cannot wait reaches Kannel in the driver\'s language', async () => {
  await driver.ok(accountApi.setPreferences, { body: { language: 'ru' } })
  await notify('unblocked')
  const text = 'Hvilina: Аккаунт снова доступен. Поддержка сняла блокировку.'
  expect(kannel.taken).toEqual([{ ...account, to: driver.phone, text, coding: '2', charset: 'UTF-8', validity: '1440' }])
})

test('an SMS outlasts a gateway that is down and is sent once, unless it has gone stale', async () => {
  kannel.answer = DOWN
  await notify('zone_warning', 'free_wait_ending')
  await world.advance({ minutes: 2 })
  kannel.answer = ACCEPTED
  world.backend.clock.advance(8 * 60_000)
  await Promise.all([SmsOutboxService.sendDue(world.ctx), SmsOutboxService.sendDue(world.ctx)])
  await world.backend.catchUp()
  await world.advance({ minutes: 5 })
  expect(kannel.taken).toMatchObject([{ text: expect.stringContaining('travel zone'), validity: '50' }])
})

test('an SMS that Kannel has queued is not sent again, and the log says why it is late', async () => {
  kannel.answer = QUEUED
  await notify('approved')
  await world.advance({ minutes: 5 })
  expect([kannel.taken.length, kannel.warnings]).toEqual([1, [expect.stringContaining('no link to the carrier')]])
})

test('a notice whose cause is rolled back is neither kept nor texted', async () => {
  await expect(inTransaction(world.ctx, async (tx) => {
    await NoticeService.notify(tx, { userId: driver.id, kind: 'approved' })
    throw new Error('Rolled back')
  })).rejects.toThrow('Rolled back')
  await world.backend.catchUp()
  expect([await driver.ok(noticeApi.poll), kannel.taken]).toEqual([[], []])
})

test('a notice is kept for 90 days', async () => {
  await notify('approved')
  await world.advance({ days: 89 })
  await notify('unblocked')
  await world.advance({ days: 2 })
  expect(kindsOf(await driver.ok(noticeApi.poll))).toEqual(['unblocked'])
})

test('a text goes straight to Kannel, even where the environment names a proxy', async () => {
  const proxy = createServer((_req, res) => res.writeHead(502, { Connection: 'close' }).end())
  const { env } = process
  process.env = { HTTP_PROXY: `http://127.0.0.1:${await listen(proxy, '127.0.0.1', 0)}` }
  const sending = world.ctx.sms.send('+375291234567', 'A text', 5).finally(() => {
    process.env = env
    proxy.close()
  })
  await expect(sending).resolves.toBeUndefined()
})
