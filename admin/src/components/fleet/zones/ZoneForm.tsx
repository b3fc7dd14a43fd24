import { type Area, officeZoneApi, type Zone } from '@hvilina/types'
import { Box, Button, Stack, Typography } from '@mui/material'
import type { ReactNode } from 'react'
import type { z } from 'zod'
import ZoneKindInput from '@/components/fleet/zones/ZoneKindInput'
import DialogButton from '@/components/forms/DialogButton'
import { Form, SubmitButton } from '@/components/forms/Form'
import ReasonDialog from '@/components/forms/ReasonDialog'
import TextInput from '@/components/forms/TextInput'
import Panel from '@/components/layout/Panel'
import { colours } from '@/config/theme'
import { strings as common } from '@/lang/common'
import { strings } from '@/lang/fleet/zones'
import { call, Refusal } from '@/services/apiClient'

const fieldsSchema = officeZoneApi.add.body.omit({ polygon: true })

interface ZoneFormProps {
  zone?: Zone
  /** As it stands on the map. */
  outline?: Area
  onRedraw: () => void
  onClose: () => void
}

const DeleteZone = ({ zone, onDeleted }: { zone: Zone, onDeleted: () => void }): ReactNode => (
  <DialogButton
    size="small"
    color="error"
    dialog={(close) => (
      <ReasonDialog
        title={strings.DELETE_ZONE(zone.name)}
        intro={strings.DELETE_INTRO}
        confirm={common.DELETE}
        done={strings.DELETED}
        danger
        schema={officeZoneApi.remove.body}
        onSubmit={(body) => call(officeZoneApi.remove, { params: { id: zone.id }, body }).then(onDeleted)}
        onClose={close}
      />
    )}
  >
    {common.DELETE}
  </DialogButton>
)

/** Names and saves a new zone, or an existing one. */
const ZoneForm = ({ zone, outline, onRedraw, onClose }: ZoneFormProps): ReactNode => {
  const save = async (fields: z.infer<typeof fieldsSchema>): Promise<void> => {
    if (!outline) {
      throw new Refusal(strings.NOT_DRAWN)
    }
    const body = { ...fields, polygon: outline }
    await (zone ? call(officeZoneApi.edit, { params: { id: zone.id }, body }) : call(officeZoneApi.add, { body }))
    onClose()
  }

  return (
    <Panel title={zone?.name ?? strings.NEW_ZONE} actions={zone && <DeleteZone zone={zone} onDeleted={onClose} />}>
      <Box p={1.5} mb={1} borderRadius={3} bgcolor={colours.page}>
        <Typography role="status" variant="body2">{outline ? strings.HOW_TO_EDIT : strings.HOW_TO_DRAW}</Typography>
        {outline && <Button size="small" onClick={onRedraw} sx={{ m: -0.625, mt: 0.5 }}>{strings.DRAW_AGAIN}</Button>}
      </Box>
      <Form
        schema={fieldsSchema}
        defaults={{ name: zone?.name, kind: zone?.kind ?? 'no_parking' }}
        done={strings.SAVED}
        onSubmit={save}
        footer={(
          <Stack direction="row" justifyContent="end" gap={1}>
            <Button onClick={onClose}>{common.CANCEL}</Button>
            <SubmitButton>{common.SAVE}</SubmitButton>
          </Stack>
        )}
      >
        <TextInput name="name" label={strings.NAME} />
        <ZoneKindInput />
        <TextInput name="reason" label={common.REASON} hint={common.REASON_HINT} multiline minRows={2} />
      </Form>
    </Panel>
  )
}

export default ZoneForm
