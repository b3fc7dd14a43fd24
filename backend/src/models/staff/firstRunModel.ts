import type { FirstRun } from '@hvilina/types'
import { sql } from 'kysely'
import type { Db } from '../database'

export const read = (db: Db): Promise<FirstRun> => db.selectNoFrom([
  sql<boolean>`EXISTS (SELECT FROM zones WHERE kind = 'start_finish')`.as('zones'),
  sql<boolean>`
    EXISTS (SELECT FROM tariffs WHERE retired_at IS NULL) AND NOT EXISTS (
      SELECT class FROM cars WHERE hold IS DISTINCT FROM 'retired' EXCEPT SELECT class FROM tariffs WHERE retired_at IS NULL
    )`.as('tariffs'),
  sql<boolean>`EXISTS (SELECT FROM cars)`.as('cars'),
]).executeTakeFirstOrThrow()
