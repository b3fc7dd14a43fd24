import type { Tone } from '@hvilina/theme'
import InboxOutlined from '@mui/icons-material/InboxOutlined'
import { Avatar, Box, Stack, Typography } from '@mui/material'
import type { ReactNode } from 'react'
import { colours } from '@/config/theme'

interface EmptyProps {
  title: string
  hint?: string
  icon?: ReactNode
  tone?: Tone
  /** What to do next. */
  children?: ReactNode
}

const Empty = ({ title, hint, icon = <InboxOutlined />, tone = 'brand', children }: EmptyProps): ReactNode => (
  <Stack role={tone === 'danger' ? 'alert' : undefined} flex={1} alignItems="center" justifyContent="center" textAlign="center" gap={0.5} p={4}>
    <Avatar sx={{ width: 52, height: 52, mb: 1, color: colours[tone], bgcolor: colours[`${tone}Tint`] }}>{icon}</Avatar>
    <Typography fontWeight={700}>{title}</Typography>
    {hint && <Typography variant="body2" color="textSecondary" maxWidth={400}>{hint}</Typography>}
    {children && <Box mt={1.5}>{children}</Box>}
  </Stack>
)

export default Empty
