import { verifierApi } from '@hvilina/backend/ports/purchaseVerifier'
import { createBridge, type RunningBridge } from '../bridge'
import { readLocalReceipt } from './localReceipt'

/** Verifies the receipts of the local purchase service, and no others. */
export const startVerifier = (): Promise<RunningBridge> => {
  const bridge = createBridge()
  bridge.serve(verifierApi.verify, async ({ body }) => ({ purchase: readLocalReceipt(body.receipt) }))
  return bridge.start('127.0.0.1')
}
