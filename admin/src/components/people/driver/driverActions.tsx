import { driverApi, type DriverFile, reasonedSchema } from '@hvilina/types'
import type { ReactNode } from 'react'
import DialogButton from '@/components/forms/DialogButton'
import MoneyInput from '@/components/forms/MoneyInput'
import ReasonDialog from '@/components/forms/ReasonDialog'
import TextInput from '@/components/forms/TextInput'
import { useOffice } from '@/context/OfficeContext'
import { strings } from '@/lang/people/drivers'
import { call } from '@/services/apiClient'

/** A button that stands in a line of small print. */
const INLINE = { size: 'small', sx: { mx: -1.25, my: -0.75 } } as const

export const BlockButton = ({ driver: { id, status } }: { driver: DriverFile }): ReactNode => {
  const action = status === 'blocked' ? 'unblock' : 'block'
  const texts = strings[action]
  const dialog = (close: () => void): ReactNode => (
    <ReasonDialog
      title={texts.TITLE}
      intro={texts.INTRO}
      confirm={texts.ACTION}
      done={texts.DONE}
      danger={action === 'block'}
      schema={reasonedSchema}
      onSubmit={(body) => call(driverApi[action], { params: { id }, body })}
      onClose={close}
    />
  )
  return <DialogButton variant="outlined" color={action === 'block' ? 'error' : 'primary'} dialog={dialog}>{texts.ACTION}</DialogButton>
}

export const ChangePhoneButton = ({ driver: { id } }: { driver: DriverFile }): ReactNode => {
  const dialog = (close: () => void): ReactNode => (
    <ReasonDialog
      title={strings.CHANGE_PHONE_TITLE}
      intro={strings.CHANGE_PHONE_INTRO}
      confirm={strings.CHANGE_PHONE}
      done={strings.PHONE_CHANGED}
      schema={driverApi.changePhone.body}
      onSubmit={(body) => call(driverApi.changePhone, { params: { id }, body })}
      onClose={close}
    >
      <TextInput name="phone" type="tel" label={strings.NEW_PHONE} autoComplete="off" autoFocus />
    </ReasonDialog>
  )
  return <DialogButton variant="outlined" dialog={dialog}>{strings.CHANGE_PHONE}</DialogButton>
}

export const CreditButton = ({ driver: { id } }: { driver: DriverFile }): ReactNode => {
  const dialog = (close: () => void): ReactNode => (
    <ReasonDialog
      title={strings.CREDIT}
      intro={strings.CREDIT_INTRO}
      confirm={strings.CREDIT_CONFIRM}
      done={strings.CREDITED}
      schema={driverApi.credit.body}
      defaults={{ requestId: crypto.randomUUID() }}
      onSubmit={(body) => call(driverApi.credit, { params: { id }, body })}
      onClose={close}
    >
      <MoneyInput name="amount" label={strings.AMOUNT} autoFocus />
    </ReasonDialog>
  )
  return <DialogButton {...INLINE} dialog={dialog}>{strings.CREDIT}</DialogButton>
}

export const WriteOffButton = ({ driver: { id, debt } }: { driver: DriverFile }): ReactNode => {
  const { format } = useOffice()
  const dialog = (close: () => void): ReactNode => (
    <ReasonDialog
      danger
      title={strings.WRITE_OFF_TITLE(format.money(debt))}
      intro={strings.WRITE_OFF_INTRO}
      confirm={strings.WRITE_OFF}
      done={strings.WRITTEN_OFF}
      schema={reasonedSchema}
      onSubmit={(body) => call(driverApi.writeOff, { params: { id }, body })}
      onClose={close}
    />
  )
  return <DialogButton {...INLINE} dialog={dialog}>{strings.WRITE_OFF}</DialogButton>
}
