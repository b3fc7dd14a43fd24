import { formatPlate, plateKey } from '@hvilina/format'
import { rangeKmOf } from '@hvilina/rules'
import { type CarListQuery, type CarPapers, type FleetCar, fleetCarSchema, type Operator, type Page } from '@hvilina/types'
import * as carModel from '../../models/fleet/carModel'
import type { CarRow } from '../../models/fleet/tables'
import * as fleetModel from '../../models/upkeep/fleetModel'
import AppError, { orNotFound } from '../../utils/AppError'
import newId from '../../utils/newId'
import { type PackedJson, packJson } from '../../utils/packedJson'
import { type Context, inTransaction } from '../context'
import * as AuditService from '../staff/AuditService'
import { swapsUnitMidRental } from './carFile/planImport'

const SPOTS_AGE_MS = 2000

/** The schema keeps what staff may see of the row, and drops the rest. */
const toFleetCar = (car: CarRow): FleetCar => fleetCarSchema.parse({
  ...car,
  rangeKm: rangeKmOf(car),
  hasFuelPin: car.fuelPinSealed !== null,
  updatedAt: car.updatedAt.toISOString(),
  reportedAt: car.reportedMs > 0 ? new Date(car.reportedMs).toISOString() : null,
} satisfies FleetCar)

/** A new car stands in the capital's centre until it reports. */
export const toPapersRow = (ctx: Context, { fuelPin, ...papers }: CarPapers, known?: fleetModel.KnownCar): fleetModel.PapersRow => ({
  ...papers,
  ...ctx.config.country.centre,
  id: known?.id ?? newId(),
  plate: formatPlate(papers.plate),
  plateKey: plateKey(papers.plate),
  fuelPinSealed: fuelPin === undefined ? known?.fuelPinSealed : fuelPin && ctx.vault.seal(fuelPin),
  updatedAt: ctx.clock.now(),
})

export const list = async (ctx: Context, query: CarListQuery): Promise<Page<FleetCar>> => {
  const { items, next } = await fleetModel.list(ctx.db, query)
  return { items: items.map(toFleetCar), next }
}

export const spots = (ctx: Context): Promise<PackedJson> =>
  ctx.memo.get('car spots', SPOTS_AGE_MS, async () => packJson(await fleetModel.listSpots(ctx.db)))

export const read = async (ctx: Context, id: string): Promise<FleetCar> => toFleetCar(orNotFound(await carModel.find(ctx.db, id)))

/** Adds a car, or with an `id` changes its papers. */
export const save = (ctx: Context, operator: Operator, papers: CarPapers, reason: string, id?: string): Promise<FleetCar> =>
  inTransaction(ctx, async (tx) => {
    await fleetModel.lockPapers(tx.db)
    const known = id ? orNotFound(await carModel.lock(tx.db, id)) : undefined
    if (known && swapsUnitMidRental(known, papers)) {
      throw new AppError('car_rented')
    }
    const car = toPapersRow(tx, papers, known)
    const rival = await fleetModel.findRival(tx.db, car)
    if (rival) {
      throw new AppError(rival.plateKey === car.plateKey ? 'plate_taken' : 'unit_taken', { plate: rival.plate, carId: rival.id })
    }
    await fleetModel.savePapers(tx.db, [car])
    await AuditService.record(tx, operator, { action: known ? 'car.edit' : 'car.add', subject: { kind: 'car', id: car.id }, reason })
    return read(tx, car.id)
  })
