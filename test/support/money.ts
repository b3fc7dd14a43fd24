import * as ReconcileService from '@hvilina/backend/services/billing/ReconcileService'

/** The lines that the reconcile command would print for its faults. */
export const moneyFaults = async (ctx) => {
  const faults = []
  await ReconcileService.reconcile(ctx, (fault) => faults.push(fault))
  return faults
}

/** What the provider has done for a driver, as in `captured 600`. */
export const providerBook = async (world, driver) =>
  (await world.backend.provider.book.entriesOf(driver.id)).map(({ status, amount }) => `${status} ${amount}`)

/** The driver's cards run dry, or are topped up. */
export const setCardOutcome = (world, driver, outcome) =>
  world.db.updateTable('localProvider.tokens').set({ outcome }).where('card', '@>', { customer: driver.id }).execute()

/** For `adapt`: with `mode` 'down' the provider and the store hear nothing, and with 'mute' they act and their answers are lost. */
export const createOutage = () => {
  const outage = {
    mode: null as 'down' | 'mute' | null,
    adapt: (adapters) => ({
      ...adapters,
      payments: { ...failing(adapters.payments), readBook: adapters.payments.readBook },
      purchases: failing(adapters.purchases),
    }),
  }
  const failing = (port) => Object.fromEntries(Object.entries(port).map(([name, call]) => [name, async (input) => {
    const { mode } = outage
    const answer = mode === 'down' ? null : await call(input)
    if (mode) {
      throw new Error('Timed out')
    }
    return answer
  }]))
  return outage
}
