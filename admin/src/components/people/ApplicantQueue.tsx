import type { Applicant } from '@hvilina/types'
import { List, ListItem, ListItemButton, ListItemText } from '@mui/material'
import type { ReactNode } from 'react'
import Panel from '@/components/layout/Panel'
import KeyHints from '@/components/people/KeyHints'
import { useOffice } from '@/context/OfficeContext'
import useHotkey from '@/hooks/useHotkey'
import { strings } from '@/lang/people/applicants'

interface ApplicantQueueProps {
  applicants: Applicant[]
  shownId: string
  onShow: (id: string) => void
}

const keepInView = (row: HTMLElement | null): void => void row?.scrollIntoView({ block: 'nearest' })

const ApplicantQueue = ({ applicants, shownId, onShow }: ApplicantQueueProps): ReactNode => {
  const { format } = useOffice()
  const step = (by: number): void => onShow(applicants[applicants.findIndex(({ id }) => id === shownId) + by]?.id ?? shownId)
  useHotkey('KeyJ', () => step(1))
  useHotkey('KeyK', () => step(-1))

  return (
    <Panel title={strings.OLDEST_FIRST}>
      <List disablePadding sx={{ flex: '1 1 180px', minHeight: 0, overflowY: 'auto', mx: -1 }}>
        {applicants.map(({ id, fullName, appliedAt }) => (
          <ListItem key={id} ref={id === shownId ? keepInView : null} disablePadding>
            <ListItemButton selected={id === shownId} aria-current={id === shownId} onClick={() => onShow(id)} sx={row}>
              <ListItemText primary={fullName} secondary={format.dateTime(appliedAt)} slotProps={{ primary: name }} />
            </ListItemButton>
          </ListItem>
        ))}
      </List>
      <KeyHints hints={[['J', strings.NEXT], ['K', strings.PREVIOUS]]} />
    </Panel>
  )
}

const name = { fontWeight: 700, noWrap: true }
const row = { px: 1, py: 0.25, borderRadius: 3, '&.Mui-focusVisible': { outlineOffset: -2 } }

export default ApplicantQueue
