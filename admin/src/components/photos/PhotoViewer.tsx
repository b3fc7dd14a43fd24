import { fixedColours } from '@hvilina/theme'
import BrokenImageOutlined from '@mui/icons-material/BrokenImageOutlined'
import RotateRight from '@mui/icons-material/RotateRight'
import ZoomIn from '@mui/icons-material/ZoomIn'
import ZoomOut from '@mui/icons-material/ZoomOut'
import { Box, IconButton, Paper, Stack } from '@mui/material'
import { type PointerEvent, type ReactNode, useState } from 'react'
import Empty from '@/components/layout/Empty'
import { FLOATING_SHADOW } from '@/config/theme'
import { strings } from '@/lang/common'

const CLOSEST = 8
const AT_REST = { zoom: 1, turns: 0, x: 0, y: 0, broken: false }

interface PhotoViewerProps {
  src: string
  alt: string
  height?: number | string
}

const Viewer = ({ src, alt, height = 420 }: PhotoViewerProps): ReactNode => {
  const [view, setView] = useState(AT_REST)
  const { zoom, turns, x, y } = view
  const zoomTo = (next: number): void => {
    const scale = next === 1 ? 0 : next / zoom
    setView({ ...view, zoom: next, x: x * scale, y: y * scale })
  }
  const drag = ({ buttons, movementX, movementY }: PointerEvent): void => {
    if (buttons === 1 && zoom > 1) {
      setView((now) => ({ ...now, x: now.x + movementX, y: now.y + movementY }))
    }
  }

  if (view.broken) {
    return <Stack height={height}><Empty icon={<BrokenImageOutlined />} tone="warning" title={strings.NO_PHOTO} hint={alt} /></Stack>
  }
  return (
    <Box
      role="group"
      aria-label={alt}
      sx={{ height, position: 'relative', containerType: 'size', overflow: 'hidden', borderRadius: 4, bgcolor: fixedColours.ink }}
    >
      <img
        src={src}
        alt={alt}
        draggable={false}
        onError={() => setView({ ...view, broken: true })}
        onPointerMove={drag}
        onDoubleClick={() => zoomTo(zoom === 1 ? 2 : 1)}
        style={{
          position: 'absolute',
          inset: '50%',
          // On its side, the photo is fitted into the frame's height by its width.
          ...(turns % 2 === 0 ? { width: '100cqw', height: '100cqh' } : { width: '100cqh', height: '100cqw' }),
          objectFit: 'contain',
          transform: `translate(-50%, -50%) translate(${x}px, ${y}px) scale(${zoom}) rotate(${turns / 4}turn)`,
          ...(zoom > 1 && { cursor: 'grab', touchAction: 'none' }),
        }}
      />
      <Paper sx={{ position: 'absolute', right: 12, bottom: 12, px: 0.5, boxShadow: FLOATING_SHADOW }}>
        <IconButton aria-label={strings.ZOOM_OUT} disabled={zoom === 1} onClick={() => zoomTo(zoom / 2)}><ZoomOut /></IconButton>
        <IconButton aria-label={strings.ZOOM_IN} disabled={zoom === CLOSEST} onClick={() => zoomTo(zoom * 2)}><ZoomIn /></IconButton>
        <IconButton aria-label={strings.ROTATE} onClick={() => setView({ ...view, turns: turns + 1 })}><RotateRight /></IconButton>
      </Paper>
    </Box>
  )
}

/** A photo to zoom, drag and turn. Another photo starts upright and whole. */
const PhotoViewer = (props: PhotoViewerProps): ReactNode => <Viewer key={props.src} {...props} />

export default PhotoViewer
