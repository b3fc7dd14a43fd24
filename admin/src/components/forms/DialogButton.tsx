import { Button, type ButtonProps } from '@mui/material'
import { type ReactNode, useState } from 'react'
import { strings } from '@/lang/common'

type DialogButtonProps = ButtonProps & { dialog: (close: () => void) => ReactNode }

/** A button and the dialog that it opens. */
const DialogButton = ({ dialog, children = strings.EDIT, ...button }: DialogButtonProps): ReactNode => {
  const [open, setOpen] = useState(false)
  return (
    <>
      <Button aria-haspopup="dialog" onClick={() => setOpen(true)} {...button}>{children}</Button>
      {open && dialog(() => setOpen(false))}
    </>
  )
}

export default DialogButton
