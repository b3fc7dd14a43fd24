import type { BridgeAddress } from '../../adapters/bridgeClient'
import httpPaymentProvider from '../../adapters/httpPaymentProvider'
import { createDb, createPool } from '../../models/database'
import * as ReconcileService from '../../services/billing/ReconcileService'
import { createLogger } from '../../utils/logger'

/** Prints each fault and then a summary, and resolves to the command's exit code. */
const printReconciliation = async (databaseUrl: string, provider: BridgeAddress): Promise<number> => {
  const db = createDb(createPool(databaseUrl, ReconcileService.CONNECTIONS, createLogger('warn')))
  const { rentals, bookEntries, faults } = await ReconcileService
    .reconcile({ db, payments: httpPaymentProvider(provider) }, console.log)
    .finally(() => db.destroy())
  console.log(`Closed rentals: ${rentals}. Entries in the provider's book: ${bookEntries}. Faults: ${faults}.`)
  return faults === 0 ? 0 : 1
}

export default printReconciliation
