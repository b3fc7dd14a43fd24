import { runFaults } from './runFaults'

test('under every kind of fault no driver is overcharged or stranded, and the books agree', async () => {
  const { breaches, rentals, faults, takings } = await runFaults({ seed: 'short', drivers: 25, rentals: 25, faultsOfEachKind: 1 })

  expect(breaches).toEqual([])
  expect(takings.ours).toBe(takings.provider)
  expect(rentals).toBeGreaterThanOrEqual(25)
  expect(Math.min(...Object.values(faults))).toBeGreaterThanOrEqual(1)
}, 300_000)
