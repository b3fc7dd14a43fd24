import { Box, Stack, Typography } from '@mui/material'
import type { ReactNode } from 'react'
import { colours } from '@/config/theme'

const KeyHints = ({ hints }: { hints: [key: string, does: string][] }): ReactNode => (
  <Stack direction="row" flexWrap="wrap" columnGap={2} rowGap={1}>
    {hints.map(([key, does]) => (
      <Typography key={key} variant="body2" color="textSecondary"><Box component="kbd" sx={keycap}>{key}</Box> {does}</Typography>
    ))}
  </Stack>
)

const keycap = { mr: 0.25, px: 0.75, py: 0.125, border: 1, borderColor: colours.line, borderRadius: 1.5, bgcolor: colours.page, font: 'inherit' }

export default KeyHints
