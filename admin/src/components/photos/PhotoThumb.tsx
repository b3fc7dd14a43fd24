import { Box, Button, ButtonBase, Dialog, DialogActions, DialogContent, DialogTitle } from '@mui/material'
import { type ReactNode, useState } from 'react'
import PhotoViewer from '@/components/photos/PhotoViewer'
import { colours } from '@/config/theme'
import { strings } from '@/lang/common'

/** A small photo, as wide as its place, that opens in the viewer. */
const PhotoThumb = ({ src, alt }: { src: string, alt: string }): ReactNode => {
  const [open, setOpen] = useState(false)
  return (
    <>
      <ButtonBase onClick={() => setOpen(true)} sx={{ width: '100%', borderRadius: 3, overflow: 'hidden', bgcolor: colours.page }}>
        <Box component="img" src={src} alt={alt} loading="lazy" sx={{ width: '100%', aspectRatio: '4 / 3', objectFit: 'cover' }} />
      </ButtonBase>
      <Dialog open={open} onClose={() => setOpen(false)} fullWidth maxWidth="md">
        <DialogTitle>{alt}</DialogTitle>
        <DialogContent><PhotoViewer src={src} alt={alt} height="65vh" /></DialogContent>
        <DialogActions><Button onClick={() => setOpen(false)}>{strings.CLOSE}</Button></DialogActions>
      </Dialog>
    </>
  )
}

export default PhotoThumb
