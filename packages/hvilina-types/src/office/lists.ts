import { z } from 'zod'

export const LIST_PAGE_SIZE = 50

type ListQuerySchema<Sort extends string> = z.ZodObject<{
  sort: z.ZodDefault<z.ZodEnum<{ [Key in Sort]: Key }>>
  order: z.ZodDefault<z.ZodEnum<{ asc: 'asc', desc: 'desc' }>>
  cursor: z.ZodOptional<z.ZodString>
  limit: z.ZodOptional<z.ZodCoercedNumber<number | string>>
}>

/** The query of a list that the server sorts and pages; extend it with the list's filters. The first sort key is the default. */
export const listQuerySchema = <const Sort extends string>(
  sorts: readonly [Sort, ...Sort[]],
  order: 'asc' | 'desc' = 'desc',
): ListQuerySchema<Sort> => z.object({
  sort: z.enum(sorts).default(sorts[0] as never),
  order: z.enum(['asc', 'desc']).default(order),
  cursor: z.string().regex(/^[\w-]{1,1000}$/).optional(),
  limit: z.coerce.number().int().min(1).max(LIST_PAGE_SIZE).optional(),
}) as ListQuerySchema<Sort>
