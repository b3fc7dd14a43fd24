import { Skeleton, Stack, type SxProps, Typography } from '@mui/material'
import type { UseQueryResult } from '@tanstack/react-query'
import type { ReactNode } from 'react'
import { colours } from '@/config/theme'
import { strings } from '@/lang/support/actions'

interface PreviewProps<Data> {
  query: UseQueryResult<Data>
  children: (data: Data) => ReactNode
}

/** What the server says that a form would do, before it is sent. */
const Preview = <Data extends object>({ query: { data, error, isLoading }, children }: PreviewProps<Data>): ReactNode => (
  <Stack role="status" aria-label={strings.PREVIEW} sx={box}>
    {data && !error ? children(data) : (
      <Typography variant="body2" color={error ? 'error' : 'textSecondary'} textAlign="center">
        {isLoading ? <Skeleton /> : error?.message ?? strings.PREVIEW_HINT}
      </Typography>
    )}
  </Stack>
)

const box = { justifyContent: 'center', minHeight: 80, px: 2, py: 1.5, borderRadius: 4, bgcolor: colours.page } satisfies SxProps

export default Preview
