import { rentalApi } from '@hvilina/types/driver'
import { useMutation } from '@tanstack/react-query'
import type { ReactElement } from 'react'
import InsuranceRow from '@/components/car/InsuranceRow'
import useFormat from '@/hooks/useFormat'
import useOnline from '@/hooks/useOnline'
import useT from '@/hooks/useT'
import type { RentalProps } from '@/models/ride/activeRental'
import { call } from '@/services/apiClient'
import * as RentalService from '@/services/RentalService'
import * as toast from '@/utils/toast'

/** A switch that goes one way. It shows as on only once the server has the cover on record. */
const TripInsurance = ({ rental: { id, terms, extInsurance } }: RentalProps): ReactElement => {
  const t = useT()
  const online = useOnline()
  const rate = useFormat().money(terms.extInsuranceRate)
  const insure = useMutation({
    mutationFn: () => RentalService.settle(call(rentalApi.insure, { params: { id } }), (current) => current?.extInsurance === true),
    onError: toast.failure,
  })
  return (
    <InsuranceRow
      rate={terms.extInsuranceRate}
      detail={t('ride.trip.insurance', { rate })}
      value={extInsurance}
      disabled={extInsurance || insure.isPending || !online}
      onChange={() => insure.mutate()}
    />
  )
}

export default TripInsurance
