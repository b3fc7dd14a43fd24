import { Button, type ButtonProps } from '@mui/material'
import { type ChangeEvent, type ReactNode, useRef } from 'react'

type FileButtonProps = ButtonProps & {
  accept: string
  onFile: (file: File) => void
}

/** Asks for a file. It hands on a copy, so what was previewed is what is sent even if the file is saved again meanwhile. */
const FileButton = ({ accept, onFile, ...button }: FileButtonProps): ReactNode => {
  const input = useRef<HTMLInputElement>(null)
  const take = async ({ target }: ChangeEvent<HTMLInputElement>): Promise<void> => {
    const file = target.files?.[0]
    if (file) {
      onFile(new File([await file.arrayBuffer()], file.name))
    }
    // Otherwise choosing the same file again, once it is mended, would go unnoticed.
    target.value = ''
  }
  return (
    <>
      <Button onClick={() => input.current?.click()} {...button} />
      <input ref={input} type="file" accept={accept} onChange={take} hidden />
    </>
  )
}

export default FileButton
