import { Button, Paper, Stack, Typography } from '@mui/material'
import type { ReactNode } from 'react'
import Brand from '@/components/shell/Brand'
import { strings } from '@/lang/shell'
import { switchLanguage } from '@/utils/language'

/** The frame of the pages that come before a session. */
const Doorway = ({ title, children }: { title: string, children: ReactNode }): ReactNode => (
  <Stack component="main" minHeight="100vh" alignItems="center" justifyContent="center" p={2}>
    <Stack component={Paper} gap={3} p={4} width="100%" maxWidth={440}>
      <Stack direction="row" justifyContent="space-between">
        <Brand />
        <Button size="small" onClick={switchLanguage}>{strings.OTHER_LANGUAGE}</Button>
      </Stack>
      <Typography variant="h2" component="h1">{title}</Typography>
      {children}
    </Stack>
  </Stack>
)

export default Doorway
