import { MINUTE_MS } from '@hvilina/rules'
import type { Attention, AttentionItem } from '@hvilina/types'
import TaskAltOutlined from '@mui/icons-material/TaskAltOutlined'
import { Box, Typography } from '@mui/material'
import { memo, type ReactNode } from 'react'
import AttentionRow from '@/components/fleet/today/AttentionRow'
import Empty from '@/components/layout/Empty'
import { strings } from '@/lang/fleet/attention'

interface AttentionListProps {
  attention: Attention
  /** On a car's own page the rows neither name it nor lead to it. */
  onCarPage?: boolean
}

const AttentionList = ({ attention: { items, total, serverTime }, onCarPage = false }: AttentionListProps): ReactNode => {
  if (items.length === 0) {
    return <Empty icon={<TaskAltOutlined />} tone="success" title={strings.ALL_WELL} hint={strings.ALL_WELL_HINT} />
  }
  const ageMinOf = ({ since }: AttentionItem): number | null =>
    (since ? Math.max(1, Math.floor((Date.parse(serverTime) - Date.parse(since)) / MINUTE_MS)) : null)
  return (
    <Box component="ul" my={0} mx={-2} px={2} overflow="auto" sx={{ listStyle: 'none' }}>
      {items.map((item) => (
        <AttentionRow key={`${item.kind} ${item.carId} ${item.rentalId}`} item={item} ageMin={ageMinOf(item)} onCarPage={onCarPage} />
      ))}
      {total > items.length && (
        <Typography component="li" variant="body2" color="textSecondary" py={1.5}>{strings.AND_MORE(total - items.length)}</Typography>
      )}
    </Box>
  )
}

export default memo(AttentionList)
