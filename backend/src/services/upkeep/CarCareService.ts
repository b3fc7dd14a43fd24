import type { FleetCar, officeCarApi, Operator, ParsedOf, Verdict } from '@hvilina/types'
import * as carModel from '../../models/fleet/carModel'
import AppError, { orNotFound } from '../../utils/AppError'
import * as CarService from '../cars/CarService'
import { isRented } from '../cars/carStates'
import * as CommandService from '../cars/CommandService'
import { type Context, inTransaction } from '../context'
import * as AuditService from '../staff/AuditService'
import * as FleetService from './FleetService'

type Move = ParsedOf<typeof officeCarApi.hold>['body']
type Order = ParsedOf<typeof officeCarApi.command>['body']

const HOLD_ACTIONS = { staff: 'car.hold', retired: 'car.retire' } as const

/** A rented car can be marked for service, where it goes once the rental ends, but it can't be retired. */
export const hold = (ctx: Context, operator: Operator, id: string, { hold: to, reason }: Move): Promise<FleetCar> =>
  inTransaction(ctx, async (tx) => {
    const car = await CarService.setHold(tx, id, to)
    if (to === 'retired' && isRented(car)) {
      throw new AppError('car_rented')
    }
    await AuditService.record(tx, operator, { action: to ? HOLD_ACTIONS[to] : 'car.release', subject: { kind: 'car', id }, reason })
    return FleetService.read(tx, id)
  })

/** On a rented car a command moves the driver's meter, so that is done from the rental. */
export const command = (ctx: Context, operator: Operator, carId: string, { reason, ...order }: Order): Promise<Verdict> =>
  CommandService.sendAsStaff(ctx, { ...order, carId }, async (tx) => {
    if (isRented(orNotFound(await carModel.find(tx.db, carId)))) {
      throw new AppError('car_rented')
    }
    await AuditService.record(tx, operator, { action: `car.${order.command}`, subject: { kind: 'car', id: carId }, reason })
  })
