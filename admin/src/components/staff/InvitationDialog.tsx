import { INVITATION_HOURS } from '@hvilina/types'
import { Button, Dialog, DialogActions, DialogContent, DialogTitle, TextField, Typography } from '@mui/material'
import type { ReactNode } from 'react'
import useAction from '@/hooks/useAction'
import { strings as common } from '@/lang/common'
import { strings } from '@/lang/staff/staff'

export interface Invitation {
  name: string
  path: string
}

/** Only its button closes it: a stray click would lose the link. */
const InvitationDialog = ({ name, path, onClose }: Invitation & { onClose: () => void }): ReactNode => {
  const link = location.origin + path
  const copy = useAction(() => navigator.clipboard.writeText(link), strings.COPIED)
  return (
    <Dialog open fullWidth maxWidth="xs">
      <DialogTitle>{strings.LINK_TITLE(name)}</DialogTitle>
      <DialogContent>
        <Typography variant="body2" color="textSecondary" mb={2.5}>{strings.LINK_INTRO(INVITATION_HOURS)}</Typography>
        <TextField
          label={strings.LINK}
          value={link}
          onFocus={({ target }) => target.select()}
          slotProps={{ input: { readOnly: true } }}
          fullWidth
        />
      </DialogContent>
      <DialogActions>
        <Button onClick={onClose}>{common.CLOSE}</Button>
        <Button variant="contained" onClick={() => copy.mutate()}>{strings.COPY}</Button>
      </DialogActions>
    </Dialog>
  )
}

export default InvitationDialog
