import { wallTime } from '@hvilina/format'
import { paymentsApi } from '@hvilina/types'
import type { ReactNode } from 'react'
import { useFormState } from 'react-hook-form'
import FormDialog from '@/components/forms/FormDialog'
import InputRow from '@/components/forms/InputRow'
import TextInput from '@/components/forms/TextInput'
import { useOffice } from '@/context/OfficeContext'
import useFilters from '@/hooks/useFilters'
import { strings as common } from '@/lang/common'
import { strings } from '@/lang/support/payments'
import { urlOf } from '@/services/apiClient'
import { language } from '@/utils/language'

/** The browser writes the file to disk as it arrives, however large it is. */
const download = async (href: string): Promise<void> => Object.assign(document.createElement('a'), { href, download: '' }).click()

const PeriodInputs = (): ReactNode => {
  const reversed = useFormState().errors.to?.type === 'custom'
  return (
    <InputRow>
      <TextInput name="from" label={common.FROM} type="date" />
      <TextInput name="to" label={common.TO} type="date" {...reversed && { helperText: strings.PERIOD_REVERSED }} />
    </InputRow>
  )
}

/** Offers the period of the list's filters, or else this month. */
const ExportDialog = ({ onClose }: { onClose: () => void }): ReactNode => {
  const today = wallTime(Date.now(), useOffice().country.timeZone).date
  const [{ to = today, from = to.replace(/\d+$/, '01') }] = useFilters()
  return (
    <FormDialog
      title={strings.EXPORT_TITLE}
      intro={strings.EXPORT_INTRO}
      confirm={strings.DOWNLOAD}
      schema={paymentsApi.export.query}
      defaults={{ from, to, language }}
      onSubmit={(query) => download(urlOf(paymentsApi.export, { query }))}
      onClose={onClose}
    >
      <PeriodInputs />
    </FormDialog>
  )
}

export default ExportDialog
