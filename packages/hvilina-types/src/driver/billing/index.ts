export * from './bonuses'
export * from './cards'
export * from './charges'
export * from './passes'
export * from './receipts'

export const BILLING_ERRORS = {
  debt_open: 409,
  no_card: 409,
  charge_pending: 409,
  card_unconfirmed: 400,
  payments_down: 503,
  passes_not_on_sale: 409,
  store_down: 503,
  purchase_unconfirmed: 400,
  purchase_used: 409,
  promo_needs_approval: 409,
  promo_unknown: 404,
  promo_early: 409,
  promo_over: 409,
  promo_used: 409,
  no_receipt: 404,
  charge_changed: 409,
  not_lower: 400,
  no_debt: 409,
  account_deleted: 409,
} as const
