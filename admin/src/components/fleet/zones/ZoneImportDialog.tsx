import { officeZoneApi, type ZoneFile, type ZoneKind } from '@hvilina/types'
import { Alert, Typography } from '@mui/material'
import { type ReactNode, useMemo } from 'react'
import { useWatch } from 'react-hook-form'
import { ImportDialog, ImportFooter } from '@/components/fleet/ImportDialog'
import ZoneKindInput from '@/components/fleet/zones/ZoneKindInput'
import { Form, SubmitButton } from '@/components/forms/Form'
import InputRow from '@/components/forms/InputRow'
import SelectInput from '@/components/forms/SelectInput'
import TextInput from '@/components/forms/TextInput'
import CityMap from '@/components/map/CityMap'
import { FitView, ZonesLayer } from '@/components/map/layers'
import { strings as common } from '@/lang/common'
import { strings } from '@/lang/fleet/imports'
import { upload } from '@/services/apiClient'
import cornersOf from '@/utils/cornersOf'

const PreviewMap = ({ zones }: Pick<ZoneFile, 'zones'>): ReactNode => {
  const chosen: ZoneKind = useWatch({ name: 'kind' })
  return (
    <CityMap label={strings.ZONES_IN_FILE} sx={{ height: 'min(400px, 100vh - 520px)' }}>
      <ZonesLayer zones={useMemo(() => zones.map((zone) => ({ ...zone, kind: zone.kind ?? chosen })), [zones, chosen])} />
      <FitView points={cornersOf(zones)} />
    </CityMap>
  )
}

const ZoneImportDialog = ({ onClose }: { onClose: () => void }): ReactNode => (
  <ImportDialog
    title={strings.ZONES_TITLE}
    intro={strings.ZONES_INTRO}
    accept=".geojson,.json"
    read={(file) => upload(officeZoneApi.preview, file)}
    onClose={onClose}
  >
    {({ zones, skipped }, file) => (
      <Form
        schema={officeZoneApi.import.query}
        defaults={{ kind: 'start_finish', mode: 'add', reason: strings.IMPORT_OF(file.name) }}
        done={strings.ZONES_IMPORTED(zones.length)}
        onSubmit={(query) => upload(officeZoneApi.import, file, { query }).then(onClose)}
        footer={<ImportFooter onClose={onClose}><SubmitButton>{strings.IMPORT_ZONES(zones.length)}</SubmitButton></ImportFooter>}
      >
        {skipped > 0 && <Alert severity="warning">{strings.SKIPPED(skipped)}</Alert>}
        <PreviewMap zones={zones} />
        <Typography variant="body2" fontWeight={700} mt={-1} noWrap>{zones.map(({ name }) => name).join(' · ')}</Typography>
        <InputRow>
          {zones.some(({ kind }) => !kind) && <ZoneKindInput />}
          <SelectInput name="mode" label={strings.MODE} options={strings.MODES} />
        </InputRow>
        <TextInput name="reason" label={common.REASON} hint={common.REASON_HINT} />
      </Form>
    )}
  </ImportDialog>
)

export default ZoneImportDialog
