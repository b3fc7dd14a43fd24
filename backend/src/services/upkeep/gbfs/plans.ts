import { DAY_MS, MINUTE_MS } from '@hvilina/rules'
import type { GbfsData, Tariff } from '@hvilina/types'
import * as catalogueModel from '../../../models/fleet/catalogueModel'
import type { Context } from '../../context'
import translated from './translated'

type Plan = GbfsData<'system_pricing_plans'>['plans'][number]

/** A Fix price depends on the destination and a Pass is bought ahead, and GBFS has words for neither. */
type PublishedTariff = Tariff & { kind: 'minute' | 'daily' }

const DAY_MIN = DAY_MS / MINUTE_MS

export const listPublishedTariffs = async (ctx: Context): Promise<PublishedTariff[]> =>
  (await catalogueModel.listTariffs(ctx.db)).filter((tariff): tariff is PublishedTariff => ['minute', 'daily'].includes(tariff.kind))

/** Unlike the tariff's own id, it outlasts a change of price. */
export const planIdOf = (tariff: Tariff): string => `${tariff.class}_${tariff.kind}`

const inRoubles = (kopecks: number): number => kopecks / 100

/** The daily plan gives the most that a trip can cost: each started day in full. */
const pricesOf = ({ kind, driveRate, dailyPrice }: PublishedTariff): Pick<Plan, 'price' | 'per_min_pricing'> => {
  const day = inRoubles(dailyPrice ?? 0)
  return kind === 'daily'
    ? { price: day, per_min_pricing: [{ start: DAY_MIN, rate: day, interval: DAY_MIN }] }
    : { price: 0, per_min_pricing: [{ start: 0, rate: inRoubles(driveRate), interval: 1 }] }
}

export const pricingPlans = async (ctx: Context): Promise<GbfsData<'system_pricing_plans'>> => ({
  plans: (await listPublishedTariffs(ctx)).map((tariff) => ({
    plan_id: planIdOf(tariff),
    name: translated(ctx, ({ say }) => say(`gbfs.${tariff.kind}.name`, { carClass: say(`carFile.${tariff.class}`) })),
    description: translated(ctx, ({ say, price }) => say(`gbfs.${tariff.kind}.description`, {
      drive: price(tariff.driveRate),
      park: price(tariff.parkRate),
      day: price(tariff.dailyPrice ?? 0),
    })),
    currency: ctx.config.country.currency,
    // Prices include VAT, so nothing is added to them.
    is_taxable: false,
    ...pricesOf(tariff),
  })),
})
