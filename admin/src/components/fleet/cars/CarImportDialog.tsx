import { type CarImport, carImportApi } from '@hvilina/types'
import { Alert, Button, Link } from '@mui/material'
import type { ReactNode } from 'react'
import { FaultTable, ImportedCarTable } from '@/components/fleet/cars/importTables'
import { ImportDialog, ImportFooter } from '@/components/fleet/ImportDialog'
import { Form, SubmitButton } from '@/components/forms/Form'
import TextInput from '@/components/forms/TextInput'
import { strings as common } from '@/lang/common'
import { strings } from '@/lang/fleet/imports'
import { upload, urlOf } from '@/services/apiClient'
import { language } from '@/utils/language'

const Preview = ({ report, file, onClose }: { report: CarImport, file: File, onClose: () => void }): ReactNode => {
  const { cars, faults, ignoredColumns } = report
  if (faults.length > 0) {
    return (
      <>
        <Alert severity="error">{strings.FAULTY_ROWS(new Set(faults.map(({ row }) => row)).size)}</Alert>
        <FaultTable faults={faults} />
        <ImportFooter onClose={onClose}><Button variant="contained" disabled>{strings.IMPORT}</Button></ImportFooter>
      </>
    )
  }
  const count = cars.filter(({ effect }) => effect === 'added' || effect === 'changed').length
  return (
    <Form
      schema={carImportApi.run.query}
      defaults={{ reason: strings.IMPORT_OF(file.name) }}
      done={strings.CARS_IMPORTED(count)}
      onSubmit={(query) => upload(carImportApi.run, file, { query }).then(onClose)}
      footer={<ImportFooter onClose={onClose}>{count > 0 && <SubmitButton>{strings.IMPORT_CARS(count)}</SubmitButton>}</ImportFooter>}
    >
      {ignoredColumns.length > 0 && <Alert severity="warning">{strings.IGNORED_COLUMNS} {ignoredColumns.join(', ')}</Alert>}
      <ImportedCarTable cars={cars} />
      {count > 0
        ? <TextInput name="reason" label={common.REASON} hint={common.REASON_HINT} />
        : <Alert severity="info">{strings.NOTHING_NEW}</Alert>}
    </Form>
  )
}

const CarImportDialog = ({ onClose }: { onClose: () => void }): ReactNode => (
  <ImportDialog
    title={strings.CARS_TITLE}
    intro={(
      <>
        {strings.CARS_INTRO} <Link href={urlOf(carImportApi.template, { query: { language } })} underline="always">{strings.TEMPLATE}</Link>
      </>
    )}
    accept=".csv,.tsv,.txt"
    read={(file) => upload(carImportApi.preview, file)}
    onClose={onClose}
  >
    {(report, file) => <Preview report={report} file={file} onClose={onClose} />}
  </ImportDialog>
)

export default CarImportDialog
