import { accountApi, type BookingRequest, fleetApi, passApi, rentalApi } from '@hvilina/types/driver'
import { useMutation, type UseMutationResult } from '@tanstack/react-query'
import { call } from '@/services/apiClient'
import { refresh } from '@/services/queries'
import * as RentalService from '@/services/RentalService'

export type Booking = UseMutationResult<void, Error, BookingRequest>

/** Books once: a lost reply is answered by reading the current rental, whose screen then opens by itself. */
const useBook = (): Booking => useMutation({
  mutationFn: (body) => RentalService.settle(call(rentalApi.book, { body }), (current) => current?.carId === body.carId),
  // A refusal means that the sheet was out of date about one of these.
  onError: () => void refresh(accountApi.me, fleetApi.cars, fleetApi.tariffs, passApi.list, rentalApi.quote),
})

export default useBook
