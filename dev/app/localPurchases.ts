import type { PurchaseService } from '@/ports'
import { writeLocalReceipt } from '../standins/store/localReceipt'

/** A store in which every purchase succeeds and costs nothing. */
const localPurchases: PurchaseService = { buyPass: async (tariffId) => writeLocalReceipt(tariffId) }

export default localPurchases
