import { fleetApi, systemApi } from '@hvilina/types'
import supertest from 'supertest'
import { useWorld } from '@hvilina/test/support/world'
import routes from '../src/routes'

const world = useWorld()

test('the health check answers once the server can serve', async () => {
  expect(await world.guest.ok(systemApi.health)).toEqual({ ok: true })
})

test('the OpenAPI document holds every route', async () => {
  const { openapi, paths } = await world.guest.ok(systemApi.openApi)
  expect(openapi).toBe('3.1.0')
  expect(Object.values(paths).flatMap(Object.keys)).toHaveLength(routes.length)
})

test.each([[undefined, 'We could not find that.'], ['be-BY, ru;q=0.8', 'Нічога не знайшлі.'], ['de', 'We could not find that.']])(
  'an error speaks the language of Accept-Language %s',
  async (language, message) => {
    const response = await supertest(world.backend.url).get('/nowhere').set(language ? { 'Accept-Language': language } : {})
    expect([response.status, response.body]).toEqual([404, { code: 'not_found', message }])
  },
)

test('a public list that has not changed answers 304', async () => {
  const first = await world.guest.call(fleetApi.tariffs)
  expect(first.body).toHaveLength(12)
  expect(first.headers['content-encoding']).toBe('gzip')
  const again = await fetch(`${world.backend.url}/tariffs`, { headers: { 'If-None-Match': first.headers.etag } })
  expect(again.status).toBe(304)
  const plain = await world.guest.call(fleetApi.tariffs, { headers: { 'Accept-Encoding': 'identity' } })
  expect([plain.headers['content-encoding'], plain.body]).toEqual([undefined, first.body])
})
