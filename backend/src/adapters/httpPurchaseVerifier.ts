import { type PurchaseVerifier, verifierApi } from '../ports/purchaseVerifier'
import bridgeClient, { type BridgeAddress } from './bridgeClient'

const httpPurchaseVerifier = (address: BridgeAddress): PurchaseVerifier => {
  const call = bridgeClient(address)
  return { verify: async (receipt) => (await call(verifierApi.verify, { body: { receipt } })).purchase }
}

export default httpPurchaseVerifier
