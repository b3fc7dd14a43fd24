import { Box, Typography } from '@mui/material'
import { Fragment, type ReactNode } from 'react'

/** Labels and their values. A fact with no value is left out. */
const Facts = ({ facts }: { facts: [label: string, value: ReactNode][] }): ReactNode => (
  <Box component="dl" display="grid" gridTemplateColumns="fit-content(45%) 1fr" alignItems="baseline" columnGap={3} rowGap={1} m={0}>
    {facts.filter(([, value]) => value || value === 0).map(([label, value]) => (
      <Fragment key={label}>
        <Typography component="dt" variant="body2" color="textSecondary">{label}</Typography>
        <Typography component="dd" fontSize="0.875rem" fontWeight={600} sx={{ overflowWrap: 'anywhere' }}>{value}</Typography>
      </Fragment>
    ))}
  </Box>
)

export default Facts
