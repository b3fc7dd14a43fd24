import type { Tone } from '@hvilina/theme'
import { Chip } from '@mui/material'
import type { ReactNode } from 'react'
import { colours } from '@/config/theme'

/** With no tone it is grey. */
const StatusChip = ({ label, tone }: { label: string, tone?: Tone }): ReactNode => (
  <Chip
    component="span"
    size="small"
    label={label}
    sx={{ color: colours[tone ?? 'muted'], bgcolor: tone ? colours[`${tone}Tint`] : colours.line, fontSize: '0.75rem' }}
  />
)

export default StatusChip
