import { type Point, type Rental, rentalApi } from '@hvilina/types/driver'
import { useQuery, type UseQueryResult } from '@tanstack/react-query'
import { useEffect } from 'react'
import { queryOf } from '@/services/queries'

const STRETCH_KM = 0.3

/** The way that a trip has taken. It is read again after each stretch driven, and never for a car that stands. */
const useTrack = ({ id, distanceKm }: Pick<Rental, 'id' | 'distanceKm'>): UseQueryResult<Point[]> => {
  const query = useQuery(queryOf(rentalApi.track, { params: { id } }))
  const { refetch } = query
  const stretches = Math.floor(distanceKm / STRETCH_KM)
  useEffect(() => void refetch({ cancelRefetch: false }), [refetch, stretches])
  return query
}

export default useTrack
