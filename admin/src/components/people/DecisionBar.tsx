import { applicantApi, type DriverFile } from '@hvilina/types'
import Check from '@mui/icons-material/Check'
import { Button, Stack } from '@mui/material'
import { type ReactNode, useState } from 'react'
import KeyHints from '@/components/people/KeyHints'
import RejectDialog from '@/components/people/RejectDialog'
import useAction from '@/hooks/useAction'
import useHotkey from '@/hooks/useHotkey'
import { strings } from '@/lang/people/applicants'
import { call } from '@/services/apiClient'

interface DecisionBarProps {
  driver: DriverFile
  revision: number
  onDecided: () => void
}

const DecisionBar = ({ driver: { id, language }, revision, onDecided }: DecisionBarProps): ReactNode => {
  const [rejecting, setRejecting] = useState(false)
  const decide = (verdict: 'approve' | 'reject', reason: string): Promise<void> =>
    call(applicantApi[verdict], { params: { id }, body: { revision, reason } }).then(onDecided)
  const approval = useAction(() => decide('approve', strings.APPROVAL_REASON), strings.APPROVED)

  // An approval can't be taken back, so no stray letter gives one.
  useHotkey('Ctrl+Enter', () => approval.isPending || approval.mutate())
  useHotkey('KeyR', () => setRejecting(true))

  return (
    <Stack direction="row" alignItems="center" flexWrap="wrap" gap={1}>
      <KeyHints hints={[['Ctrl + Enter', strings.APPROVE], ['R', strings.REJECT]]} />
      <Button variant="outlined" color="error" size="large" aria-haspopup="dialog" onClick={() => setRejecting(true)} sx={{ ml: 'auto' }}>
        {strings.REJECT}
      </Button>
      <Button variant="contained" size="large" startIcon={<Check />} loading={approval.isPending} onClick={() => approval.mutate()}>
        {strings.APPROVE}
      </Button>
      {rejecting && <RejectDialog language={language} onReject={(reason) => decide('reject', reason)} onClose={() => setRejecting(false)} />}
    </Stack>
  )
}

export default DecisionBar
