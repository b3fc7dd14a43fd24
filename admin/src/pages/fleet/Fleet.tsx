import { todayApi } from '@hvilina/types'
import UploadFileOutlined from '@mui/icons-material/UploadFileOutlined'
import { Button, Tab, Tabs } from '@mui/material'
import type { ReactNode } from 'react'
import CarDialog from '@/components/fleet/cars/CarDialog'
import CarImportDialog from '@/components/fleet/cars/CarImportDialog'
import FleetList from '@/components/fleet/cars/FleetList'
import FleetAttention from '@/components/fleet/today/FleetAttention'
import FleetMap from '@/components/fleet/today/FleetMap'
import AddButton from '@/components/forms/AddButton'
import Page from '@/components/layout/Page'
import Panel from '@/components/layout/Panel'
import { LIVE } from '@/config/refresh'
import { useOffice } from '@/context/OfficeContext'
import useApi from '@/hooks/useApi'
import useFilters from '@/hooks/useFilters'
import { strings } from '@/lang/fleet/cars'

const Fleet = (): ReactNode => {
  const { can } = useOffice()
  const [filters, setFilters] = useFilters()
  const attention = useApi(todayApi.attentionCount, LIVE)
  const view = filters.view === 'map' || filters.view === 'attention' ? filters.view : ''

  return (
    <Page
      title={strings.TITLE}
      actions={can('fleet') && (
        <>
          <Button variant="outlined" startIcon={<UploadFileOutlined />} onClick={() => setFilters({ import: 'csv' })}>
            {strings.IMPORT}
          </Button>
          <AddButton dialog={(close) => <CarDialog onClose={close} />}>{strings.ADD}</AddButton>
        </>
      )}
    >
      <Tabs value={view} onChange={(_, chosen: string) => setFilters({ view: chosen })} aria-label={strings.TITLE} sx={{ mt: -1 }}>
        <Tab value="" label={strings.LIST} />
        <Tab value="map" label={strings.MAP} />
        <Tab value="attention" label={[strings.ATTENTION, attention.data?.count].filter(Boolean).join(' · ')} />
      </Tabs>
      {view === '' && <FleetList />}
      {view === 'map' && <FleetMap />}
      {view === 'attention' && <Panel sx={{ py: 0.5 }}><FleetAttention /></Panel>}
      {'import' in filters && can('fleet') && <CarImportDialog onClose={() => setFilters({ import: '' })} />}
    </Page>
  )
}

export default Fleet
