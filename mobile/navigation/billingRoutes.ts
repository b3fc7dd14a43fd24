import type { CarClass } from '@hvilina/types/driver'
import useResendPurchases from '@/hooks/billing/useResendPurchases'
import AddCardScreen from '@/screens/billing/AddCardScreen'
import BonusesScreen from '@/screens/billing/BonusesScreen'
import CardsScreen from '@/screens/billing/CardsScreen'
import HistoryScreen from '@/screens/billing/HistoryScreen'
import ReceiptScreen from '@/screens/billing/ReceiptScreen'
import TariffsScreen from '@/screens/billing/TariffsScreen'
import type { Routes } from './routes'

export interface BillingParams {
  Cards: undefined
  AddCard: undefined
  Tariffs: { carClass: CarClass } | undefined
  Bonuses: undefined
  History: undefined
  Receipt: { rentalId: string }
}

const billingRoutes: Routes<BillingParams> = {
  screens: {
    Cards: CardsScreen,
    AddCard: AddCardScreen,
    Tariffs: TariffsScreen,
    Bonuses: BonusesScreen,
    History: HistoryScreen,
    Receipt: ReceiptScreen,
  },
  effects: [useResendPurchases],
}

export default billingRoutes
