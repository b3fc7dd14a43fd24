import { plateKey } from '@hvilina/format'
import { holdsDuty, type Operator, type SearchHit } from '@hvilina/types'
import * as searchModel from '../../models/staff/searchModel'
import receiptNumber from '../../utils/receiptNumber'
import type { Context } from '../context'

type Finder = (ctx: Context, typed: string) => Promise<SearchHit[]>

const drivers: Finder = async ({ db, config }, typed) =>
  (await searchModel.drivers(db, typed, config.country.region)).map((driver) => ({ kind: 'driver', ...driver }))

const cars: Finder = async ({ db }, typed) => {
  const key = plateKey(typed)
  return key ? (await searchModel.cars(db, key)).map((car) => ({ kind: 'car', ...car })) : []
}

/** A number may come with its word or sign before it: "чек № 00000042", "#100 215". */
const rentals: Finder = async ({ db }, typed) => {
  const number = Number(/^\D*(\d{1,15})$/.exec(typed.replace(/\s/g, ''))?.[1])
  if (!number) {
    return []
  }
  const [numbered, receipted] = await Promise.all([searchModel.rentalsNumbered(db, number), searchModel.rentalsWithReceipt(db, number)])
  return [...numbered, ...receipted].map((rental) => ({
    kind: 'rental',
    ...rental,
    bookedAt: rental.bookedAt.toISOString(),
    receiptNumber: receipted.includes(rental) ? receiptNumber(number) : null,
  }))
}

export const find = async (ctx: Context, { role }: Operator, typed: string): Promise<SearchHit[]> => {
  const finders = holdsDuty(role, 'drivers') ? [drivers, cars, rentals] : [cars]
  return (await Promise.all(finders.map((finder) => finder(ctx, typed)))).flat()
}
