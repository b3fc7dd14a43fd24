export type Instant = Date | string | number

interface WallTime {
  /** `YYYY-MM-DD` */
  date: string
  /** `HH:mm` */
  time: string
}

const clocks = new Map<string, Intl.DateTimeFormat>()

/** What the calendar and the clock on the wall show in a time zone. */
export const wallTime = (instant: Instant, timeZone: string): WallTime => {
  const clock = clocks.get(timeZone) ?? new Intl.DateTimeFormat('en-GB', {
    timeZone, year: 'numeric', month: '2-digit', day: '2-digit', hour: '2-digit', minute: '2-digit', hourCycle: 'h23',
  })
  clocks.set(timeZone, clock)
  const part = Object.fromEntries(clock.formatToParts(new Date(instant)).map(({ type, value }) => [type, value]))
  return { date: `${part.year}-${part.month}-${part.day}`, time: `${part.hour}:${part.minute}` }
}
