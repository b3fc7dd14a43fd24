import type { Context } from '@hvilina/backend/services/context'
import * as HelpTextService from '@hvilina/backend/services/staff/HelpTextService'
import * as PromoCodeService from '@hvilina/backend/services/staff/PromoCodeService'
import { TEST_OPERATORS, TEST_PROMO_CODE } from '../testLogins'

const INSURANCE = {
  en: 'Made-up terms. Every trip is insured against harm to others. For damage to the car that is your fault you pay at most 1,000 Br, and with extended insurance nothing.',
  ru: 'Вымышленные условия. В каждой поездке застрахован вред другим. За повреждение машины по вашей вине вы платите не больше 1000 Br, а с расширенной страховкой не платите ничего.',
  be: 'Выдуманыя ўмовы. У кожнай паездцы застрахавана шкода іншым. За пашкоджанне машыны па вашай віне вы плаціце не больш за 1000 Br, а з пашыранай страхоўкай не плаціце нічога.',
}

/** What an admin would enter before the launch: a promo code and the terms of the insurance. */
const seedOffers = async (ctx: Context): Promise<void> => {
  const reason = 'For the launch'
  const promo = { code: TEST_PROMO_CODE, amount: 500, startsAt: ctx.clock.now().toISOString(), endsAt: null, maxUses: null }
  await PromoCodeService.save(ctx, TEST_OPERATORS.admin, null, { ...promo, reason })
  await HelpTextService.setInsurance(ctx, TEST_OPERATORS.admin, INSURANCE, reason)
}

export default seedOffers
