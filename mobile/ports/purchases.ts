/** The app stores' billing. The app holds no implementation: an entry point may hand one in. */
export interface PurchaseService {
  /** The store's receipt, for the backend to verify; null if the user backed out. */
  buyPass: (tariffId: string) => Promise<string | null>
}
