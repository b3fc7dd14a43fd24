import { type Damage, damageApi, officePhotoApi } from '@hvilina/types'
import { Box, Stack, Typography } from '@mui/material'
import type { ReactNode } from 'react'
import { DamageNoteDialog, DamageOutcomeButton } from '@/components/fleet/cars/damageDialogs'
import AddButton from '@/components/forms/AddButton'
import DialogButton from '@/components/forms/DialogButton'
import Loaded from '@/components/layout/Loaded'
import PageLink from '@/components/layout/PageLink'
import Panel from '@/components/layout/Panel'
import StatusChip from '@/components/layout/StatusChip'
import PhotoThumb from '@/components/photos/PhotoThumb'
import { LIVE } from '@/config/refresh'
import { colours } from '@/config/theme'
import { useOffice } from '@/context/OfficeContext'
import useApi from '@/hooks/useApi'
import { strings } from '@/lang/fleet/damage'
import { urlOf } from '@/services/apiClient'
import pageOf from '@/utils/pageOf'

const STATUS_TONES = { reported: 'warning', known: 'brand', repaired: 'success', dismissed: undefined } as const

const Entry = ({ carId, damage }: { carId: string, damage: Damage }): ReactNode => {
  const { can, format } = useOffice()
  const { id, status, source, note, driverNote, photoId, rental, createdAt, changedAt } = damage
  const past = status === 'repaired' || status === 'dismissed'
  const acceptance = (close: () => void): ReactNode => <DamageNoteDialog carId={carId} report={damage} onClose={close} />
  const origin = strings.SOURCES[source]
  return (
    <Stack component="li" direction="row" alignItems="center" gap={1.5} py={1.5} borderTop={`1px solid ${colours.line}`}>
      {photoId && (
        <Box width={80} flexShrink={0}>
          <PhotoThumb src={urlOf(officePhotoApi.download, { params: { id: photoId } })} alt={strings.PHOTO} />
        </Box>
      )}
      <Box flex={1} minWidth={0} sx={{ overflowWrap: 'anywhere' }}>
        <Typography fontSize="0.875rem" fontWeight={700} color={past ? 'textSecondary' : 'textPrimary'} mb={0.5}>
          {note ?? (driverNote ? <q>{driverNote}</q> : strings.NO_WORDS)}
        </Typography>
        <Stack direction="row" alignItems="center" flexWrap="wrap" columnGap={1} rowGap={0.5} typography="body2" color={colours.muted}>
          <StatusChip label={`${strings.STATUSES[status]} ${past ? format.date(changedAt) : ''}`} tone={STATUS_TONES[status]} />
          {rental && can('drivers') ? <PageLink to={pageOf({ kind: 'rental', id: rental.id })}>{origin}</PageLink> : <span>{origin}</span>}
          <span>{format.date(createdAt)}</span>
        </Stack>
      </Box>
      {can('fleet') && !past && (
        <Stack direction="row" gap={0.5}>
          <DamageOutcomeButton id={id} outcome="dismiss" />
          {status === 'known' ? <DamageOutcomeButton id={id} outcome="repair" /> : (
            <DialogButton size="small" variant="contained" dialog={acceptance}>{strings.ACCEPT}</DialogButton>
          )}
        </Stack>
      )}
    </Stack>
  )
}

const DamageRegister = ({ carId }: { carId: string }): ReactNode => {
  const { can } = useOffice()
  const register = useApi(damageApi.list, { params: { id: carId }, ...LIVE })
  return (
    <Panel
      title={strings.TITLE}
      actions={can('fleet') && (
        <AddButton size="small" variant="outlined" dialog={(close) => <DamageNoteDialog carId={carId} onClose={close} />}>
          {strings.RECORD}
        </AddButton>
      )}
    >
      <Loaded query={register}>
        {(entries) => (entries.length === 0 ? <Typography variant="body2" color="textSecondary">{strings.NONE}</Typography> : (
          <Box component="ul" m={0} mb={-1.5} p={0}>{entries.map((entry) => <Entry key={entry.id} carId={carId} damage={entry} />)}</Box>
        ))}
      </Loaded>
    </Panel>
  )
}

export default DamageRegister
