import { fleetApi, rentalApi, systemApi } from '@hvilina/types'
import { jest } from '@jest/globals'
import { createApiClient } from '@hvilina/test/support/apiClient'
import { startTrip } from '@hvilina/test/support/rides'
import { until } from '@hvilina/test/support/until'
import { useWorld } from '@hvilina/test/support/world'
import { connectCarLink } from '../src/adapters/mqttCarLink'
import { startServer } from '../src/server'

const world = useWorld({ config: { metrics: { host: '127.0.0.1', port: 0 } } })

test('with the database away, the server is alive but not ready, and each log line names its request', async () => {
  const away = jest.spyOn(world.ctx.db.getExecutor(), 'executeQuery').mockRejectedValue(new Error('The database is away'))
  world.ctx.memo.clear()
  const [ready, alive, cars] = await Promise.all([systemApi.health, systemApi.alive, fleetApi.cars].map((call) => world.guest.call(call)))
  away.mockRestore()

  expect([ready.status, alive.status, cars.status]).toEqual([503, 200, 500])
  expect(JSON.stringify(cars.body)).not.toContain('database')
  expect(world.logged.splice(0)).toContainEqual(expect.objectContaining({ requestId: cars.headers['x-request-id'], route: '/cars' }))
})

test('metrics stand on a port of their own, and hold no ids', async () => {
  const ride = await startTrip(world)
  const metrics = await (await fetch(`http://127.0.0.1:${world.backend.metricsPort}/metrics`)).text()
  expect(metrics).toContain('hvilina_request_seconds_count{method="POST",route="/rentals/:id/commands",status="200"} 1')
  expect(metrics).toContain('hvilina_cars{state="in_trip"} 1')
  expect(metrics).not.toContain(ride.id)
  expect((await fetch(`${world.backend.url}/metrics`)).status).toBe(404)
})

test('an instance that is stopping lets a command in flight finish', async () => {
  const { config, log, clock, sms, photos, payments } = world.ctx
  const cars = await connectCarLink(world.backend.brokerUrl, log)
  const second = await startServer({ ...config, port: 0, metrics: undefined }, { clock, sms, photos, payments, cars }, log)
  const { driver, car, commandInput } = await startTrip(world)
  const client = createApiClient(`http://127.0.0.1:${second.port}`, { Authorization: `Bearer ${driver.token}` })

  car.mode = 'silent'
  const ending = client.ok(rentalApi.command, commandInput('end'))
  const command = await until(() => car.received[1])
  const closing = second.close().then(cars.close)
  await expect(client.ok(systemApi.health)).rejects.toThrow('ECONNREFUSED')
  await car.reply(command)
  expect(await ending).toMatchObject({ ok: true, rental: { state: 'finished' } })
  await closing
})
