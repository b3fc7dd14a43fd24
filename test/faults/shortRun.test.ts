import { runFaults } from './runFaults'

test('under every kind of fault no driver is overcharged or stranded, and the books agree', async () => {
  const { breaches, rentals, faults, takings } = await runFaults({ seed: 'short', drivers: 40, rentals: 60, faultsOfEachKind: 2 })

  expect(breaches).toEqual([])
  expect(takings.ours).toBe(takings.provider)
  expect(rentals).toBeGreaterThanOrEqual(60)
  expect(Math.min(...Object.values(faults))).toBeGreaterThanOrEqual(2)
}, 300_000)
