import { fleetApi, LANGUAGES, type Place, pricingApi } from '@hvilina/types'
import PlaceOutlined from '@mui/icons-material/PlaceOutlined'
import { Stack, Typography } from '@mui/material'
import type { GridColDef } from '@mui/x-data-grid'
import type { ReactNode } from 'react'
import AddButton from '@/components/forms/AddButton'
import ReasonDialog from '@/components/forms/ReasonDialog'
import Empty from '@/components/layout/Empty'
import Loaded from '@/components/layout/Loaded'
import Panel from '@/components/layout/Panel'
import actionsColumn from '@/components/lists/actionsColumn'
import Grid from '@/components/lists/Grid'
import RowMenu from '@/components/lists/RowMenu'
import PlaceDialog from '@/components/pricing/PlaceDialog'
import useApi from '@/hooks/useApi'
import { strings as common } from '@/lang/common'
import { strings } from '@/lang/pricing/places'
import { strings as pricing } from '@/lang/pricing/pricing'
import { call } from '@/services/apiClient'
import { language } from '@/utils/language'

const actionsOf = (place: Place): ReactNode => {
  const edit = (close: () => void): ReactNode => <PlaceDialog place={place} onClose={close} />
  const remove = (close: () => void): ReactNode => (
    <ReasonDialog
      title={place.names[language]}
      intro={strings.DELETE_INTRO}
      confirm={common.DELETE}
      done={strings.DELETED}
      danger
      schema={pricingApi.removePlace.body}
      onSubmit={(body) => call(pricingApi.removePlace, { params: { id: place.id }, body })}
      onClose={close}
    />
  )
  return <RowMenu of={place.names[language]} dialogs={{ [common.EDIT]: edit, [common.DELETE]: remove }} />
}

const COLUMNS: GridColDef<Place>[] = [
  ...LANGUAGES.map((field): GridColDef<Place> =>
    ({ field, headerName: pricing.IN_LANGUAGE[field], flex: 1, minWidth: 160, valueGetter: (_, { names }) => names[field] })),
  actionsColumn(actionsOf),
]

const PlaceList = (): ReactNode => (
  <Panel>
    <Stack direction="row" alignItems="center" justifyContent="space-between" gap={2}>
      <Typography variant="body2" color="textSecondary">{strings.HINT}</Typography>
      <AddButton dialog={(close) => <PlaceDialog onClose={close} />}>{strings.ADD}</AddButton>
    </Stack>
    <Loaded query={useApi(fleetApi.places)}>
      {(places) => (places.length > 0
        ? <Grid label={pricing.TABS.places} rows={places} columns={COLUMNS} />
        : <Empty icon={<PlaceOutlined />} title={strings.EMPTY} />)}
    </Loaded>
  </Panel>
)

export default PlaceList
