import { baseMapApi, MAP_LAYER_KINDS, type MapLayer, type MapLayerKind, type MapSource } from '@hvilina/types'
import { Alert, Box, Button, Dialog, DialogActions, DialogContent, DialogTitle, Stack, Typography } from '@mui/material'
import { useMutation } from '@tanstack/react-query'
import type { ReactNode } from 'react'
import FileButton from '@/components/fleet/FileButton'
import DialogButton from '@/components/forms/DialogButton'
import ParsedInput from '@/components/forms/ParsedInput'
import ReasonDialog from '@/components/forms/ReasonDialog'
import Loaded from '@/components/layout/Loaded'
import { colours } from '@/config/theme'
import useApi from '@/hooks/useApi'
import { strings as common } from '@/lang/common'
import { strings } from '@/lang/fleet/zones'
import { call, upload } from '@/services/apiClient'

const RULE = `1px solid ${colours.line}`

const Row = ({ title, note, children }: { title: string, note: string, children: ReactNode }): ReactNode => (
  <Stack role="group" aria-label={title} direction="row" alignItems="center" flexWrap="wrap" gap={1} py={1.5} borderTop={RULE}>
    <Box flex={1} minWidth={0}>
      <Typography variant="h3">{title}</Typography>
      <Typography variant="body2" color="textSecondary" noWrap>{note}</Typography>
    </Box>
    {children}
  </Stack>
)

const LayerRow = ({ kind, layer }: { kind: MapLayerKind, layer?: MapLayer }): ReactNode => {
  const params = { kind }
  const sending = useMutation({
    mutationFn: (file: File) => upload(baseMapApi.uploadLayer, file, { params, query: { reason: strings.UPLOAD_OF(file.name) } }),
  })
  const removal = (close: () => void): ReactNode => (
    <ReasonDialog
      title={strings.DELETE_LAYER(strings.LAYERS[kind])}
      confirm={common.DELETE}
      done={strings.MAP_SAVED}
      danger
      schema={baseMapApi.removeLayer.body}
      onSubmit={(body) => call(baseMapApi.removeLayer, { params, body })}
      onClose={close}
    />
  )
  return (
    <Row title={strings.LAYERS[kind]} note={layer ? strings.SHAPES(layer.data.features.length) : strings.NO_LAYER}>
      {layer && <DialogButton size="small" color="error" dialog={removal}>{common.DELETE}</DialogButton>}
      <FileButton size="small" variant="outlined" accept=".geojson,.json" onFile={sending.mutate} loading={sending.isPending}>
        {layer ? strings.REPLACE : strings.UPLOAD}
      </FileButton>
      {sending.error && <Alert severity="error" sx={{ flexBasis: '100%' }}>{sending.error.message}</Alert>}
    </Row>
  )
}

const SourceDialog = ({ source: { tileUrl, attribution }, onClose }: { source: MapSource, onClose: () => void }): ReactNode => (
  <ReasonDialog
    title={strings.SOURCE}
    done={strings.MAP_SAVED}
    schema={baseMapApi.setSource.body}
    defaults={{ tileUrl, attribution }}
    onSubmit={(body) => call(baseMapApi.setSource, { body })}
    onClose={onClose}
  >
    <ParsedInput name="tileUrl" label={strings.TILE_URL} hint={strings.TILE_URL_HINT} parse={String} show={String} autoFocus />
    <ParsedInput name="attribution" label={strings.CREDIT} hint={strings.CREDIT_HINT} parse={String} show={String} />
  </ReasonDialog>
)

const BaseMapDialog = ({ onClose }: { onClose: () => void }): ReactNode => (
  <Dialog open fullWidth onClose={onClose}>
    <DialogTitle>{strings.BASE_MAP}</DialogTitle>
    <DialogContent sx={{ pb: 0 }}>
      <Typography variant="body2" color="textSecondary" mb={2}>{strings.BASE_MAP_INTRO}</Typography>
      <Loaded query={useApi(baseMapApi.read)}>
        {(map) => (
          <>
            {MAP_LAYER_KINDS.map((kind) => <LayerRow key={kind} kind={kind} layer={map.layers.find((layer) => layer.kind === kind)} />)}
            <Row title={strings.SOURCE} note={map.tileUrl ?? strings.NO_TILES}>
              <DialogButton size="small" variant="outlined" dialog={(close) => <SourceDialog source={map} onClose={close} />}>
                {common.EDIT}
              </DialogButton>
            </Row>
          </>
        )}
      </Loaded>
    </DialogContent>
    <DialogActions><Button onClick={onClose}>{common.CLOSE}</Button></DialogActions>
  </Dialog>
)

export default BaseMapDialog
