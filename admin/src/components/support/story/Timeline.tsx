import type { StoryEntry } from '@hvilina/types'
import { Avatar, Box, type SxProps, Typography } from '@mui/material'
import type { ReactNode } from 'react'
import EntryIcon from './EntryIcon'
import tellEntry from './tellEntry'
import Panel from '@/components/layout/Panel'
import { colours } from '@/config/theme'
import { useOffice } from '@/context/OfficeContext'
import { strings } from '@/lang/support/timeline'

const Entry = ({ entry }: { entry: StoryEntry }): ReactNode => {
  const { format } = useOffice()
  const { title, details, figure, tone } = tellEntry(entry, format)
  return (
    <Box component="li" sx={row}>
      <Typography component="time" dateTime={entry.at} variant="body2" color="textSecondary" pt={0.625}>{format.time(entry.at)}</Typography>
      <Avatar sx={{ width: 28, height: 28, color: colours[tone ?? 'muted'], bgcolor: tone ? colours[`${tone}Tint`] : colours.page }}>
        <EntryIcon entry={entry} />
      </Avatar>
      <Box pt={0.5} sx={{ overflowWrap: 'anywhere' }}>
        <Typography fontSize="0.875rem" fontWeight={700}>{title}</Typography>
        <Typography variant="body2" color="textSecondary">{details.filter(Boolean).join(' · ')}</Typography>
      </Box>
      <Typography fontSize="0.875rem" fontWeight={700} pt={0.5}>{figure}</Typography>
    </Box>
  )
}

const Timeline = ({ entries }: { entries: StoryEntry[] }): ReactNode => {
  const { format } = useOffice()
  const days = new Set(entries.map(({ at }) => format.date(at)))
  return (
    <Panel title={strings.TIMELINE}>
      {[...days].map((day) => (
        <div key={day}>
          <Typography variant="h3" fontSize="0.8125rem" color="textSecondary" mb={1}>{day}</Typography>
          <Box component="ol" m={0} p={0}>
            {entries.map((entry, place) => format.date(entry.at) === day && <Entry key={place} entry={entry} />)}
          </Box>
        </div>
      ))}
    </Panel>
  )
}

const row = {
  display: 'grid',
  gridTemplateColumns: '38px 28px minmax(0, 1fr) auto',
  columnGap: '12px',
  // The thread that runs down through the middle of the icons.
  '&:not(:last-child)': { pb: 1.25, background: `linear-gradient(${colours.line} 0 0) 63px 0 / 2px 100% no-repeat` },
} satisfies SxProps

export default Timeline
