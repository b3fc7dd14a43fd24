import { type FleetCar, officeCarApi, reasonedSchema } from '@hvilina/types'
import LockOpenOutlined from '@mui/icons-material/LockOpenOutlined'
import LockOutlined from '@mui/icons-material/LockOutlined'
import { Typography } from '@mui/material'
import type { ReactNode } from 'react'
import DialogButton from '@/components/forms/DialogButton'
import ReasonDialog from '@/components/forms/ReasonDialog'
import Facts from '@/components/layout/Facts'
import Panel from '@/components/layout/Panel'
import { useOffice } from '@/context/OfficeContext'
import { strings } from '@/lang/fleet/cars'
import { call, Refusal } from '@/services/apiClient'

const CommandButton = ({ car, command }: { car: FleetCar, command: 'lock' | 'unlock' }): ReactNode => {
  const { ACTION, INTRO, DONE } = strings.COMMANDS[command]
  const send = async ({ reason }: { reason: string }): Promise<void> => {
    const body = { command, reason, requestId: crypto.randomUUID() }
    const { ok, message = '' } = await call(officeCarApi.command, { params: { id: car.id }, body })
    if (!ok) {
      throw new Refusal(message)
    }
  }
  return (
    <DialogButton
      size="small"
      variant="outlined"
      startIcon={command === 'lock' ? <LockOutlined /> : <LockOpenOutlined />}
      dialog={(close) => (
        <ReasonDialog
          title={`${ACTION} ${car.plate}`}
          intro={INTRO}
          confirm={ACTION}
          done={DONE}
          schema={reasonedSchema}
          onSubmit={send}
          onClose={close}
        />
      )}
    >
      {ACTION}
    </DialogButton>
  )
}

/** What the car last said of itself. */
const CarCondition = ({ car }: { car: FleetCar }): ReactNode => {
  const { can, format } = useOffice()
  const unrented = car.state === 'free' || car.state === 'service'
  return (
    <Panel
      title={strings.CONDITION}
      actions={can('fleet') && unrented && <><CommandButton car={car} command="unlock" /><CommandButton car={car} command="lock" /></>}
    >
      {car.reportedAt ? (
        <Facts
          facts={[
            [strings.LAST_REPORT, format.dateTime(car.reportedAt)],
            [strings.DOORS, `${car.locked ? strings.LOCKED : strings.UNLOCKED}${car.doorsClosed ? '' : ` · ${strings.DOOR_OPEN}`}`],
            [strings.ENGINE, car.ignitionOff ? strings.ENGINE_OFF : strings.ENGINE_ON],
            [strings.FUEL, `${car.fuelPct}% · ${format.number(car.rangeKm)} ${strings.KM}`],
            [strings.ODOMETER, car.odometerKm !== null && `${format.number(Math.round(car.odometerKm))} ${strings.KM}`],
            [strings.POSITION, `${car.lat.toFixed(5)}, ${car.lng.toFixed(5)}`],
          ]}
        />
      ) : <Typography variant="body2" color="textSecondary">{strings.NOT_HEARD(car.telematicsId)}</Typography>}
    </Panel>
  )
}

export default CarCondition
