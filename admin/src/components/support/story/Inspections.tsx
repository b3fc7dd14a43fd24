import { CAR_SIDES, officePhotoApi, type StoredInspection } from '@hvilina/types'
import { Box, Stack, Typography } from '@mui/material'
import type { ReactNode } from 'react'
import { rentalOf } from '../columns'
import Quote from '../Quote'
import PageLink from '@/components/layout/PageLink'
import Panel from '@/components/layout/Panel'
import StatusChip from '@/components/layout/StatusChip'
import PhotoThumb from '@/components/photos/PhotoThumb'
import { useOffice } from '@/context/OfficeContext'
import { strings } from '@/lang/support/story'
import { urlOf } from '@/services/apiClient'

const SHOTS = [...CAR_SIDES, 'damage'] as const

const Photos = ({ photoIds, damagePhotoId }: StoredInspection): ReactNode => (
  <Box display="grid" gridTemplateColumns="repeat(2, minmax(0, 1fr))" gap={1.5}>
    {SHOTS.map((shot, place) => {
      const id = photoIds[place] ?? damagePhotoId
      return id && (
        <Stack key={shot} gap={0.5}>
          <PhotoThumb src={urlOf(officePhotoApi.download, { params: { id } })} alt={strings.SHOTS[shot]} />
          <Typography variant="body2" color="textSecondary" aria-hidden>{strings.SHOTS[shot]}</Typography>
        </Stack>
      )
    })}
  </Box>
)

interface InspectionPanelProps {
  title: string
  /** What it says when there is no inspection. */
  missing: string
  inspection: StoredInspection | null
}

const InspectionPanel = ({ title, missing, inspection }: InspectionPanelProps): ReactNode => {
  const { format } = useOffice()
  if (!inspection) {
    return <Panel title={title}><Typography variant="body2" color="textSecondary">{missing}</Typography></Panel>
  }
  const { rentalNumber, createdAt, noNewDamage, damageNote } = inspection
  const verdict = noNewDamage ? <StatusChip label={strings.NO_NEW_DAMAGE} /> : <StatusChip label={strings.NEW_DAMAGE} tone="warning" />
  return (
    <Panel title={title} actions={verdict}>
      <Typography variant="body2" color="textSecondary" mt={-1}>
        <PageLink to={rentalOf(inspection)}>{strings.TITLE(rentalNumber)}</PageLink> · {format.dateTime(createdAt)}
      </Typography>
      <Photos {...inspection} />
      {damageNote && <Quote>{damageNote}</Quote>}
    </Panel>
  )
}

/** Side by side, so that an operator sees whether a mark was there before this driver came. */
const Inspections = ({ current, previous }: Record<'current' | 'previous', StoredInspection | null>): ReactNode => (
  <Box display="grid" gridTemplateColumns="repeat(2, minmax(0, 1fr))" gap={2}>
    <InspectionPanel title={strings.PREVIOUS_INSPECTION} missing={strings.NO_PREVIOUS_INSPECTION} inspection={previous} />
    <InspectionPanel title={strings.INSPECTION} missing={strings.NO_INSPECTION} inspection={current} />
  </Box>
)

export default Inspections
