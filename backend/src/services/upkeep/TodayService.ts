import { TZDate } from '@date-fns/tz'
import { wallTime } from '@hvilina/format'
import { DAY_MS, HOUR_MS, SECOND_MS } from '@hvilina/rules'
import type { Today } from '@hvilina/types'
import { endOfDay } from 'date-fns/endOfDay'
import { startOfDay } from 'date-fns/startOfDay'
import { subDays } from 'date-fns/subDays'
import * as figuresModel from '../../models/upkeep/figuresModel'
import type { Context } from '../context'

const FIGURES_AGE_MS = 5 * SECOND_MS
const PAST_DAYS = 13

/** `time` carries the time zone whose midnight is meant. */
const dayUntil = (time: TZDate): figuresModel.Span => ({ from: new Date(startOfDay(time)), to: new Date(time) })

const countsOf = (hours: { hour: number, count: number }[], length: number): number[] =>
  Array.from({ length }, (_, hour) => hours.find((row) => row.hour === hour)?.count ?? 0)

/** One query at a time, so that the dashboard never takes more than one connection from the trips. */
const revenueOfPastDays = async (ctx: Context, now: TZDate): Promise<Today['revenueByDay']> => {
  const days: Today['revenueByDay'] = []
  for (let ago = PAST_DAYS; ago > 0; ago--) {
    const end: TZDate = endOfDay(subDays(now, ago))
    const { date } = wallTime(end, ctx.config.country.timeZone)
    days.push({ date, revenue: await ctx.memo.get(`revenue ${date}`, HOUR_MS, () => figuresModel.revenueIn(ctx.db, dayUntil(end))) })
  }
  return days
}

const workOut = async (ctx: Context): Promise<Today> => {
  const { db, config: { country: { timeZone } } } = ctx
  const now = new TZDate(ctx.clock.now(), timeZone)
  const today = await figuresModel.revenueIn(db, dayUntil(now))
  const hours = await figuresModel.tripsByHour(db, dayUntil(now), timeZone)
  const weekAgo: TZDate = subDays(now, 7)
  const hoursWeekAgo = await figuresModel.tripsByHour(db, dayUntil(endOfDay(weekAgo)), timeZone)
  const total = (of: 'count' | 'minutes'): number => hours.reduce((sum, hour) => sum + hour[of], 0)
  return {
    revenue: { today, weekAgo: await figuresModel.revenueIn(db, dayUntil(weekAgo)) },
    trips: { count: total('count'), averageMin: Math.round(total('minutes') / (total('count') || 1)) },
    fleet: await figuresModel.fleetUse(db),
    debt: await figuresModel.openDebt(db),
    tripsByHour: { today: countsOf(hours, now.getHours() + 1), weekAgo: countsOf(hoursWeekAgo, DAY_MS / HOUR_MS) },
    revenueByDay: [...await revenueOfPastDays(ctx, now), { date: wallTime(now, timeZone).date, revenue: today }],
  }
}

/** All operators share one reading. */
export const figures = (ctx: Context): Promise<Today> => ctx.memo.get('today', FIGURES_AGE_MS, () => workOut(ctx))
