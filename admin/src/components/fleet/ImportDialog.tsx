import DescriptionOutlined from '@mui/icons-material/DescriptionOutlined'
import { Alert, Button, Dialog, DialogContent, DialogTitle, Stack, Typography } from '@mui/material'
import { useMutation } from '@tanstack/react-query'
import type { ReactNode } from 'react'
import FileButton from '@/components/fleet/FileButton'
import Loading from '@/components/layout/Loading'
import { colours } from '@/config/theme'
import { strings as common } from '@/lang/common'
import { strings } from '@/lang/fleet/imports'

interface ImportDialogProps<Preview> {
  title: string
  intro: ReactNode
  accept: string
  read: (file: File) => Promise<Preview>
  onClose: () => void
  /** Shows what the file holds, and offers to import it. */
  children: (preview: Preview, file: File) => ReactNode
}

/** The last row of an import dialog. */
export const ImportFooter = ({ onClose, children }: { onClose: () => void, children?: ReactNode }): ReactNode => (
  <Stack direction="row" justifyContent="end" gap={1}>
    <Button onClick={onClose}>{common.CANCEL}</Button>
    {children}
  </Stack>
)

/** Takes a file and has the server read it. Nothing is stored until the preview's own button is pressed. */
export const ImportDialog = <Preview extends object>(props: ImportDialogProps<Preview>): ReactNode => {
  const { title, intro, accept, read, onClose, children } = props
  const { mutate, variables: file, data, error, isPending } = useMutation({ mutationFn: read })
  return (
    <Dialog open fullWidth maxWidth={data ? 'md' : 'sm'} onClose={file ? undefined : onClose}>
      <DialogTitle>{title}</DialogTitle>
      <DialogContent>
        <Stack gap={2}>
          <Typography variant="body2" color="textSecondary">{intro}</Typography>
          <Stack direction="row" alignItems="center" gap={1.5} p={1.5} pl={2} borderRadius={4} bgcolor={colours.page}>
            <DescriptionOutlined color={file ? 'primary' : 'action'} />
            <Typography flex={1} fontWeight={file && 700} color={file ? 'textPrimary' : 'textSecondary'} noWrap>
              {file?.name ?? strings.NO_FILE}
            </Typography>
            <FileButton variant={file ? 'outlined' : 'contained'} accept={accept} onFile={mutate} autoFocus>
              {file ? strings.CHOOSE_ANOTHER : strings.CHOOSE}
            </FileButton>
          </Stack>
          {isPending && <Loading />}
          {error && <Alert severity="error">{error.message}</Alert>}
          {data && file ? children(data, file) : <ImportFooter onClose={onClose} />}
        </Stack>
      </DialogContent>
    </Dialog>
  )
}
