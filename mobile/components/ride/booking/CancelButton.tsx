import { billOf } from '@hvilina/rules'
import { rentalApi } from '@hvilina/types/driver'
import { useMutation } from '@tanstack/react-query'
import { type ReactElement, useState } from 'react'
import Button from '@/components/ui/Button'
import Dialog from '@/components/ui/Dialog'
import useFormat from '@/hooks/useFormat'
import useNow from '@/hooks/useNow'
import useOnline from '@/hooks/useOnline'
import useT from '@/hooks/useT'
import type { RentalProps } from '@/models/ride/activeRental'
import { call } from '@/services/apiClient'
import * as RentalService from '@/services/RentalService'
import * as toast from '@/utils/toast'

/** Cancels a booking, with what that costs at this second in sight. */
const CancelButton = ({ rental }: RentalProps): ReactElement => {
  const t = useT()
  const online = useOnline()
  const { costTotal } = billOf(rental, useNow())
  const cost = useFormat().money(costTotal)
  const [asking, setAsking] = useState(false)
  const cancel = useMutation({
    mutationFn: () => RentalService.settle(call(rentalApi.cancel, { params: { id: rental.id } }), (current) => current === null),
    onError: toast.failure,
    onSettled: () => setAsking(false),
  })
  const price = costTotal > 0 ? 'paid' : 'free'
  return (
    <>
      <Button kind="text" label={t(`ride.cancel.${price}`, { cost })} disabled={!online} onPress={() => setAsking(true)} />
      {asking && (
        <Dialog
          danger
          title={t('ride.cancel.title')}
          text={t(`ride.cancel.${price}Text`, { cost })}
          confirmLabel={t('ride.cancel.confirm')}
          cancelLabel={t('ride.cancel.keep')}
          busy={cancel.isPending}
          onConfirm={cancel.mutate}
          onCancel={() => setAsking(false)}
        />
      )}
    </>
  )
}

export default CancelButton
