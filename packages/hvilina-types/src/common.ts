import { z } from 'zod'

export const LANGUAGES = ['en', 'ru', 'be'] as const
export const languageSchema = z.enum(LANGUAGES)
export type Language = z.infer<typeof languageSchema>

export const idSchema = z.string().regex(/^[\w-]{1,64}$/)
export const byIdSchema = z.object({ id: idSchema })

export const kopecksSchema = z.int().min(0).max(1_000_000_000)
export const countSchema = z.int().min(0)

/** ISO 8601 in UTC. */
export const instantSchema = z.iso.datetime()

/** A calendar date with no time zone: `YYYY-MM-DD`. */
export const plainDateSchema = z.iso.date()

export const pointSchema = z.object({ lat: z.number().min(-90).max(90), lng: z.number().min(-180).max(180) })
export type Point = z.infer<typeof pointSchema>

// Control characters other than tab and line breaks, and halves of surrogate pairs: PostgreSQL can't store some of them.
const UNPRINTABLE = /(?![\t\n\r])[\p{Cc}\p{Cs}]/u

/** Text that a person typed, trimmed. */
export const textSchema = (maxLength: number): z.ZodString =>
  z.string().trim().max(maxLength).refine((text) => !UNPRINTABLE.test(text), 'Must hold printable characters only')

export const pageQuerySchema = z.object({ cursor: z.string().regex(/^\d{1,15}$/).optional() })

export const pageSchema = <Item extends z.ZodType>(
  item: Item,
): z.ZodObject<{ items: z.ZodArray<Item>, next: z.ZodNullable<z.ZodString> }> =>
  z.object({ items: z.array(item), next: z.string().nullable() })

export interface Page<Item> {
  items: Item[]
  next: string | null
}
