import { randomUUID } from 'node:crypto'
import {
  type Car, CAR_SIDES, type CarSide, type CommandName, fleetApi, photoApi, type Point, type Rental, rentalApi, type TariffKind,
} from '@hvilina/types'
import axios from 'axios'
import { type ApiClient, createApiClient } from '../apiClient'
import { carPhoto } from '../pictures/samplePhotos'
import toJpeg from '../pictures/toJpeg'

export interface BookingChoice {
  tariff?: TariffKind
  extInsurance?: boolean
  /** The Fix tariff's pin. */
  pin?: Point
}

/** What a driver does in the app, done through the same API. */
export interface Rider {
  call: ApiClient
  book: (car: Pick<Car, 'id' | 'class'>, choice?: BookingChoice) => Promise<Rental>
  /** Arrives at the car and sends four photos of it. */
  inspect: (rental: Rental) => Promise<Rental>
  /** Rejects with the reason if the command is refused. */
  command: (rental: Rental, command: CommandName) => Promise<Rental>
}

export const createRider = (apiUrl: string, token: string): Rider => {
  const call = createApiClient(apiUrl, token)
  const upload = async (side: CarSide): Promise<string> => {
    const form = new FormData()
    form.set('file', new Blob([new Uint8Array(await toJpeg(carPhoto(side)))]))
    return (await axios.post(apiUrl + photoApi.upload.path, form, { headers: { Authorization: `Bearer ${token}` }, proxy: false })).data.id
  }

  return {
    call,
    book: async ({ id: carId, class: carClass }, { tariff = 'minute', extInsurance, pin } = {}) => {
      const tariffId = (await call(fleetApi.tariffs)).find((row) => row.class === carClass && row.kind === tariff)?.id ?? ''
      const quote = pin && await call(rentalApi.quote, { body: { carId, ...pin } })
      return call(rentalApi.book, { body: { carId, tariffId, extInsurance, quoteId: quote?.id } })
    },
    inspect: async ({ id, live }) => {
      await call(rentalApi.arrive, { params: { id }, body: live as Point })
      return call(rentalApi.inspect, { params: { id }, body: { photoIds: await Promise.all(CAR_SIDES.map(upload)), noNewDamage: true } })
    },
    command: async ({ id, carId }, command) => {
      const result = await call(rentalApi.command, { params: { id }, body: { carId, command, rentalId: id, requestId: randomUUID() } })
      if (!result.ok) {
        throw new Error(result.message)
      }
      return result.rental
    },
  }
}
