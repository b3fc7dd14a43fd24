export type BillingTables = object
