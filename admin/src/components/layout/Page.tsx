import ArrowBack from '@mui/icons-material/ArrowBack'
import { IconButton, Stack, Typography } from '@mui/material'
import type { ReactNode } from 'react'
import { Link } from 'react-router-dom'
import SearchBox from '@/components/shell/SearchBox'
import { strings } from '@/lang/common'

interface PageProps {
  title: string
  /** The list that this page was opened from. */
  back?: string
  /** Chips beside the title. */
  status?: ReactNode
  actions?: ReactNode
  children: ReactNode
}

/** Its children stand in a column as high as the window: one with `flex: 1` takes the rest of it. */
const Page = ({ title, back, status, actions, children }: PageProps): ReactNode => (
  <>
    <title>{`${title} · Hvilina`}</title>
    <Stack direction="row" alignItems="center" flexWrap="wrap" gap={1.5}>
      {back && <IconButton component={Link} to={back} aria-label={strings.BACK} edge="start"><ArrowBack /></IconButton>}
      <Typography variant="h1" sx={{ overflowWrap: 'anywhere' }}>{title}</Typography>
      {status}
      <Stack direction="row" flex={1} justifyContent="end" alignItems="center" gap={1}>
        <SearchBox />
        {actions}
      </Stack>
    </Stack>
    {children}
  </>
)

export default Page
