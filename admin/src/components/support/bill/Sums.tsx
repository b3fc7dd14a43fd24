import type { Tone } from '@hvilina/theme'
import { Stack, Typography } from '@mui/material'
import type { ReactNode } from 'react'
import { colours } from '@/config/theme'

export interface Sum {
  label: string
  value: string
  tone?: Tone
  strong?: boolean
}

/** Labels on the left and figures on the right, as on a receipt. */
const Sums = ({ sums }: { sums: (Sum | false)[] }): ReactNode => (
  <Stack component="dl" m={0} gap={0.75}>
    {sums.map((sum) => sum && (
      <Stack key={sum.label} direction="row" justifyContent="space-between" gap={2} color={sum.tone && colours[sum.tone]}>
        <Typography component="dt" fontSize="0.875rem" fontWeight={sum.strong ? 800 : undefined}>{sum.label}</Typography>
        <Typography component="dd" fontSize="0.875rem" fontWeight={sum.strong ? 800 : 700} whiteSpace="nowrap">{sum.value}</Typography>
      </Stack>
    ))}
  </Stack>
)

export default Sums
