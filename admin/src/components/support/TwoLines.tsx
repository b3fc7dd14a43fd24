import { Stack, Typography } from '@mui/material'
import type { ReactNode } from 'react'

/** A cell with a quieter second line. */
const TwoLines = ({ children, note }: { children: ReactNode, note: ReactNode }): ReactNode => (
  <Stack height="100%" justifyContent="center">
    <Typography noWrap fontSize="inherit" lineHeight={1.3}>{children}</Typography>
    <Typography noWrap fontSize="0.75rem" lineHeight={1.3} color="textSecondary">{note}</Typography>
  </Stack>
)

export default TwoLines
