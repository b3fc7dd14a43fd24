import { type PaymentProvider, providerApi } from '../ports/paymentProvider'
import bridgeClient, { type BridgeAddress } from './bridgeClient'

const httpPaymentProvider = (address: BridgeAddress): PaymentProvider => {
  const call = bridgeClient(address)
  return {
    openForm: async (body) => (await call(providerApi.openForm, { body })).url,
    findCard: async (token) => (await call(providerApi.findCard, { body: { token } })).card,
    forgetCard: (token) => call(providerApi.forgetCard, { body: { token } }),
    charge: async (body) => (await call(providerApi.charge, { body })).status,
    refund: (body) => call(providerApi.refund, { body }),
    async* readBook() {
      let cursor: string | undefined
      do {
        const { items, next } = await call(providerApi.book, { query: { cursor } })
        yield items
        cursor = next ?? undefined
      } while (cursor)
    },
  }
}

export default httpPaymentProvider
