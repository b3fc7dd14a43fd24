import type { DevBackend } from '../../stack/startBackend'

export type Services = Pick<DevBackend, 'ctx' | 'provider'>

/** The backend's services at a moment of the past. They charge straight into the provider's book, which saves a request for each trip. */
export const backThen = ({ ctx, provider }: Services, ms: number): Services => ({
  provider,
  ctx: {
    ...ctx,
    clock: { now: () => new Date(ms) },
    payments: { ...ctx.payments, charge: async (request) => (await provider.book.charge(request)).status },
  },
})
