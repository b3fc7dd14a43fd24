import { Box, Paper, Typography } from '@mui/material'
import type { ReactNode } from 'react'

interface Stat {
  label: string
  value: ReactNode
  note?: ReactNode
}

const StatCards = ({ stats }: { stats: Stat[] }): ReactNode => (
  <Box display="grid" gridTemplateColumns="repeat(auto-fit, minmax(180px, 1fr))" gap={2}>
    {stats.map(({ label, value, note }) => (
      <Paper key={label} role="group" aria-label={label} sx={{ px: 2, py: 1.75 }}>
        <Typography variant="body2" color="textSecondary">{label}</Typography>
        <Typography variant="h1" component="div" fontSize="1.75rem" lineHeight={1.35}>{value}</Typography>
        <Typography variant="body2" component="div" color="textSecondary">{note}</Typography>
      </Paper>
    ))}
  </Box>
)

export default StatCards
