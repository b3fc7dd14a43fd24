import { Box, Typography } from '@mui/material'
import type { ReactNode } from 'react'
import { colours } from '@/config/theme'

/** Someone's own words, with their line breaks. */
const Quote = ({ by, ours, children }: { by?: string, ours?: boolean, children: string }): ReactNode => (
  <Box px={1.75} py={1.25} borderRadius={3.5} bgcolor={ours ? colours.brandTint : colours.page}>
    {by && <Typography variant="body2" color="textSecondary">{by}</Typography>}
    <Typography color="textPrimary" fontSize="0.875rem" whiteSpace="pre-wrap" sx={{ overflowWrap: 'anywhere' }}>{children}</Typography>
  </Box>
)

export default Quote
