import { CircularProgress, Stack } from '@mui/material'
import type { ReactNode } from 'react'
import { strings } from '@/lang/common'

const Loading = (): ReactNode => (
  <Stack flex={1} minHeight={160} alignItems="center" justifyContent="center">
    <CircularProgress size={28} aria-label={strings.LOADING} />
  </Stack>
)

export default Loading
