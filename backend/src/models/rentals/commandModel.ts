import { type Insertable, sql } from 'kysely'
import type { Db, Tables } from '../database'
import { deleteExpired } from '../expiry'
import type { CarRow } from '../fleet/tables'
import { prepareOne, prepareRow } from '../prepared'
import { rowReader, wholeRow } from '../wholeRow'
import type { CommandRow } from './tables'

type NewCommand = Insertable<Tables['commands']>
type CarStanding = Pick<CarRow, 'state' | 'serviceReason' | 'updatedAt'>

/** With where its car is reached. */
export type AddressedCommand = CommandRow & Pick<CarRow, 'telematicsId'>

const readCommand = rowReader<CommandRow>()

const insertRow = prepareRow((db: Db, command: NewCommand, car: CarStanding) => db
  .with('stored', () => db.insertInto('commands').values(command).onConflict((on) => on.column('requestId').doNothing()).returningAll())
  .with('car', (sent) => sent
    .updateTable('cars')
    .from('stored')
    .set(car)
    .set({ commandInFlight: sql`stored.id`, openUnlock: sql`coalesce(open_unlock, CASE command WHEN 'unlock' THEN stored.id END)` })
    .where('cars.id', '=', command.carId)
    .where('status', '=', 'sent'))
  .selectFrom('stored')
  .select(wholeRow<CommandRow>('stored').as('command')))

/**
 * A command that is sent becomes its car's command in flight, and an unlock its open one unless an earlier one is open. The car then
 * stands as given. Undefined if the request id is taken.
 */
export const insert = async (db: Db, command: NewCommand, car: CarStanding): Promise<CommandRow | undefined> => {
  const { state, serviceReason, updatedAt } = car
  const stored = await insertRow(db, command, { state, serviceReason, updatedAt })
  return stored && readCommand(stored.command)
}

export const get = prepareOne((db: Db, id: number) => db.selectFrom('commands').selectAll().where('id', '=', id))

export const findByRequest = prepareRow((db: Db, requestId: string) => db
  .selectFrom('commands')
  .innerJoin('cars', 'cars.id', 'commands.carId')
  .selectAll('commands')
  .select('cars.telematicsId')
  .where('requestId', '=', requestId))

export const findLastOpenUnlock = (db: Db, carId: string, fromId: number): Promise<CommandRow | undefined> => db
  .selectFrom('commands')
  .selectAll()
  .where('carId', '=', carId)
  .where('id', '>=', fromId)
  .where('command', '=', 'unlock')
  .where('reply', 'is', null)
  .orderBy('id', 'desc')
  .executeTakeFirst()

export const isSuperseded = async (db: Db, { id, carId }: CommandRow): Promise<boolean> => Boolean(await db
  .selectFrom('commands')
  .select('id')
  .where('carId', '=', carId)
  .where('id', '>', id)
  .where('status', '=', 'confirmed')
  .limit(1)
  .executeTakeFirst())

export const listOverdue = (db: Db): Promise<CommandRow[]> =>
  db.selectFrom('commands').selectAll().where('status', '=', 'sent').where('givesUpAt', '<=', new Date()).execute()

export const removeOlder = (db: Db, before: Date): Promise<void> => deleteExpired(db, { table: 'commands', column: 'createdAt', before })
