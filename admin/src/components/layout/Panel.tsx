import { Paper, Stack, type SxProps, Typography } from '@mui/material'
import { type ReactNode, useId } from 'react'

interface PanelProps {
  title?: string
  actions?: ReactNode
  sx?: SxProps
  children: ReactNode
}

/** A white card. One with a title is a region that a screen reader can jump to. */
const Panel = ({ title, actions, sx, children }: PanelProps): ReactNode => {
  const titleId = useId()
  return (
    <Stack component={Paper} role={title && 'region'} aria-labelledby={title && titleId} p={2} gap={1.5} minWidth={0} sx={sx}>
      {title && (
        <Stack direction="row" alignItems="center" flexWrap="wrap" gap={1}>
          <Typography id={titleId} variant="h2" flexGrow={1}>{title}</Typography>
          {actions}
        </Stack>
      )}
      {children}
    </Stack>
  )
}

export default Panel
