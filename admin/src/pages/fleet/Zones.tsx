import { type Area, fleetApi, officeZoneApi, type Zone } from '@hvilina/types'
import PolylineOutlined from '@mui/icons-material/PolylineOutlined'
import { Box, Button } from '@mui/material'
import { type ReactNode, useMemo, useState } from 'react'
import BaseMapDialog from '@/components/fleet/zones/BaseMapDialog'
import { OutlineEditor, OutlinePen } from '@/components/fleet/zones/outline'
import ZoneForm from '@/components/fleet/zones/ZoneForm'
import ZoneImportDialog from '@/components/fleet/zones/ZoneImportDialog'
import ZoneList from '@/components/fleet/zones/ZoneList'
import DialogButton from '@/components/forms/DialogButton'
import Loaded from '@/components/layout/Loaded'
import Page from '@/components/layout/Page'
import CityMap from '@/components/map/CityMap'
import { FitView, ZonesLayer } from '@/components/map/layers'
import { useOffice } from '@/context/OfficeContext'
import useApi from '@/hooks/useApi'
import { strings } from '@/lang/fleet/zones'
import { urlOf } from '@/services/apiClient'
import cornersOf from '@/utils/cornersOf'

/** What is being worked on: no `zone` for a new one, and no `outline` until it is drawn. */
interface Draft {
  zone?: Zone
  outline?: Area
}

const Zones = (): ReactNode => {
  const { can } = useOffice()
  const zones = useApi(fleetApi.zones)
  const [draft, setDraft] = useState<Draft | null>(null)
  const [visited, setVisited] = useState<Zone[]>([])
  const others = useMemo(() => zones.data?.filter(({ id }) => id !== draft?.zone?.id), [zones.data, draft?.zone])

  const show = (zone: Zone): void => setVisited([...visited, zone])
  const edit = (zone: Zone): void => {
    show(zone)
    setDraft({ zone, outline: zone.polygon })
  }
  const setOutline = (outline?: Area): void => setDraft({ ...draft, outline })

  const exportButton = <Button variant="outlined" href={urlOf(officeZoneApi.export)}>{strings.EXPORT}</Button>
  const actions = can('fleet') ? (
    <>
      <DialogButton dialog={(close) => <BaseMapDialog onClose={close} />}>{strings.BASE_MAP}</DialogButton>
      <DialogButton variant="outlined" dialog={(close) => <ZoneImportDialog onClose={close} />}>{strings.IMPORT}</DialogButton>
      {exportButton}
      <Button variant="contained" startIcon={<PolylineOutlined />} onClick={() => setDraft({})}>{strings.DRAW}</Button>
    </>
  ) : exportButton

  return (
    <Page title={strings.TITLE} actions={!draft && actions}>
      <Loaded query={zones}>
        {(all) => (
          <Box flex={1} display="grid" gridTemplateColumns={{ md: '340px minmax(0, 1fr)' }} gap={2}>
            {draft
              ? <ZoneForm {...draft} onRedraw={() => setOutline()} onClose={() => setDraft(null)} />
              : <ZoneList zones={all} onShow={show} onEdit={can('fleet') ? edit : undefined} />}
            <CityMap label={strings.MAP} sx={{ minHeight: 480 }}>
              <ZonesLayer zones={others} />
              <FitView key={visited.length} points={cornersOf(visited.slice(-1))} />
              {draft && !draft.outline && <OutlinePen onDrawn={setOutline} />}
              {draft?.outline && <OutlineEditor initial={draft.outline} onChange={setOutline} />}
            </CityMap>
          </Box>
        )}
      </Loaded>
    </Page>
  )
}

export default Zones
