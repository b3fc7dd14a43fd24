import { Button, type ButtonProps } from '@mui/material'
import { type ReactNode, useState } from 'react'

/** A button and the dialog that it opens. */
const DialogButton = ({ dialog, ...button }: ButtonProps & { dialog: (close: () => void) => ReactNode }): ReactNode => {
  const [open, setOpen] = useState(false)
  return (
    <>
      <Button aria-haspopup="dialog" onClick={() => setOpen(true)} {...button} />
      {open && dialog(() => setOpen(false))}
    </>
  )
}

export default DialogButton
