import { Button, Paper, Stack, Typography } from '@mui/material'
import type { ReactNode } from 'react'
import Brand from '@/components/shell/Brand'
import { colours, FLOATING_SHADOW } from '@/config/theme'
import { strings } from '@/lang/shell'
import { switchLanguage } from '@/utils/language'

const RINGS = `repeating-radial-gradient(circle, transparent 0 138px, ${colours.line} 139px 140px, transparent 141px)`

/** The frame of the pages that come before a session. */
const Doorway = ({ title, children }: { title: string, children: ReactNode }): ReactNode => (
  <Stack component="main" minHeight="100vh" alignItems="center" justifyContent="center" p={2} sx={{ background: RINGS }}>
    <Stack component={Paper} gap={3} p={4} width="100%" maxWidth={440} boxShadow={FLOATING_SHADOW}>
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
