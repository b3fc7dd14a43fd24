import type { Zone, ZoneKind } from '@hvilina/types'
import { zoneStyle } from '@hvilina/webmap'
import EditOutlined from '@mui/icons-material/EditOutlined'
import { Box, IconButton, List, ListItem, ListItemButton, Stack, Typography } from '@mui/material'
import type { ReactNode } from 'react'
import Panel from '@/components/layout/Panel'
import { strings } from '@/lang/fleet/zones'

interface ZoneListProps {
  zones: Zone[]
  onShow: (zone: Zone) => void
  onEdit?: (zone: Zone) => void
}

const Swatch = ({ kind }: { kind: ZoneKind }): ReactNode => {
  const { color, dashArray } = zoneStyle(kind, 'light')
  return <Box width={16} height={16} borderRadius={1.25} border={`2px ${dashArray ? 'dashed' : 'solid'} ${color}`} />
}

const ZoneGroup = ({ kind, zones, onShow, onEdit }: ZoneListProps & { kind: ZoneKind }): ReactNode => (
  <Box component="section" aria-label={strings.KINDS[kind]}>
    <Stack direction="row" alignItems="center" gap={1} mb={0.5}>
      <Swatch kind={kind} />
      <Typography variant="h3" component="h2" fontWeight={800}>{strings.KINDS[kind]}</Typography>
    </Stack>
    <Typography variant="body2" color="textSecondary">{(zones.length > 0 ? strings.KIND_HINTS : strings.WITHOUT)[kind]}</Typography>
    <List sx={{ mx: -1, pb: 0 }}>
      {zones.map((zone) => (
        <ListItem key={zone.id} disablePadding>
          <ListItemButton onClick={() => onShow(zone)} sx={{ px: 1, borderRadius: 3 }}>
            <Typography fontSize="0.875rem" fontWeight={600} noWrap>{zone.name}</Typography>
          </ListItemButton>
          {onEdit && (
            <IconButton aria-label={strings.EDIT_ZONE(zone.name)} onClick={() => onEdit(zone)}>
              <EditOutlined fontSize="small" />
            </IconButton>
          )}
        </ListItem>
      ))}
    </List>
  </Box>
)

const ZoneList = ({ zones, ...handlers }: ZoneListProps): ReactNode => {
  const byName = zones.toSorted((a, b) => a.name.localeCompare(b.name, undefined, { numeric: true }))
  return (
    <Panel sx={{ gap: 2, overflowY: 'auto', contain: { md: 'size' } }}>
      {(Object.keys(strings.KINDS) as ZoneKind[]).map((kind) => (
        <ZoneGroup key={kind} kind={kind} zones={byName.filter((zone) => zone.kind === kind)} {...handlers} />
      ))}
    </Panel>
  )
}

export default ZoneList
