import { officeRentalApi, type RentalStory } from '@hvilina/types'
import type { ReactNode } from 'react'
import MoneyInput from '@/components/forms/MoneyInput'
import ReasonDialog from '@/components/forms/ReasonDialog'
import { strings } from '@/lang/support/actions'
import { call } from '@/services/apiClient'

const FineDialog = ({ story: { rental, driver }, onClose }: { story: RentalStory, onClose: () => void }): ReactNode => (
  <ReasonDialog
    title={strings.ADD_FINE}
    intro={strings.FINE_INTRO(driver?.fullName ?? '')}
    confirm={strings.CHARGE_DRIVER}
    done={strings.FINED}
    reasonHint={strings.FINE_REASON_HINT}
    schema={officeRentalApi.fine.body}
    defaults={{ seenFines: rental.payment?.fines.length }}
    onSubmit={(body) => call(officeRentalApi.fine, { params: { id: rental.id }, body })}
    onClose={onClose}
  >
    <MoneyInput name="amount" label={strings.AMOUNT} autoFocus />
  </ReasonDialog>
)

export default FineDialog
