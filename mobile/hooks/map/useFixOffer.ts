import { LIMITS, MINUTE_MS, quoteFix } from '@hvilina/rules'
import { type Car, type FixPrice, type Quote, rentalApi } from '@hvilina/types/driver'
import { useQuery } from '@tanstack/react-query'
import useMe from '@/hooks/useMe'
import useTariffs from '@/hooks/useTariffs'
import { queryOf } from '@/services/queries'
import { useOrder } from '@/stores/orderStore'
import { tariffOf } from '@/utils/tariffs'

/** A quote is renewed a little before it expires. */
const RENEW_MS = (LIMITS.fixQuoteMin - 0.5) * MINUTE_MS

export interface FixOffer {
  /** The server's quote, or until there is one the same sum worked out here; null with no destination. */
  price: FixPrice | null
  /** Undefined while it is being renewed. */
  quote: Quote | undefined
  error: Error | null
  renew: () => unknown
}

/** The Fix price from a car to the order's destination. Only a driver who has chosen Fix asks the server to hold it. */
const useFixOffer = (car: Car): FixOffer => {
  const { kind, destination } = useOrder()
  const approved = useMe().data?.status === 'approved'
  const tariff = tariffOf(useTariffs().data, car.class, 'fix')
  const { lat, lng } = destination ?? car
  const { data: quote, error, isFetching, refetch } = useQuery({
    ...queryOf(rentalApi.quote, { body: { carId: car.id, lat, lng } }),
    enabled: approved && kind === 'fix' && destination !== null,
    staleTime: RENEW_MS,
    refetchInterval: RENEW_MS,
    gcTime: 0,
  })
  const price = quote ?? (destination && tariff ? quoteFix(car, destination, tariff.driveRate) : null)
  return { price, quote: isFetching || error ? undefined : quote, error, renew: refetch }
}

export default useFixOffer
