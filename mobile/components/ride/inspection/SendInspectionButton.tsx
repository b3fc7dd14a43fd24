import { rentalApi } from '@hvilina/types/driver'
import { useMutation } from '@tanstack/react-query'
import type { ReactElement } from 'react'
import Button from '@/components/ui/Button'
import useInspectionForm from '@/hooks/ride/useInspectionForm'
import useOfflineReason from '@/hooks/useOfflineReason'
import useT from '@/hooks/useT'
import { call } from '@/services/apiClient'
import * as RentalService from '@/services/RentalService'
import * as toast from '@/utils/toast'

const SendInspectionButton = ({ rentalId: id }: { rentalId: string }): ReactElement => {
  const t = useT()
  const offlineReason = useOfflineReason()
  const { inspection, obstacle } = useInspectionForm(id)
  const sending = useMutation({
    mutationFn: () =>
      RentalService.settle(call(rentalApi.inspect, { params: { id }, body: inspection }), (current) => current?.inspected === true),
    onError: toast.failure,
  })
  const reason = obstacle ?? offlineReason
  return <Button label={t('ride.inspection.send')} reason={reason} busy={sending.isPending} onPress={sending.mutate} />
}

export default SendInspectionButton
