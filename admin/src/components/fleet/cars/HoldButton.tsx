import { type FleetCar, officeCarApi } from '@hvilina/types'
import type { ButtonProps } from '@mui/material'
import type { ReactNode } from 'react'
import DialogButton from '@/components/forms/DialogButton'
import ReasonDialog from '@/components/forms/ReasonDialog'
import { strings } from '@/lang/fleet/cars'
import { call } from '@/services/apiClient'

const HOLDS = { service: 'staff', retire: 'retired', release: null } as const

/** Takes a car into service, retires it, or hands it back to drivers. */
const HoldButton = ({ car, move, ...button }: ButtonProps & { car: FleetCar, move: keyof typeof HOLDS }): ReactNode => {
  const { ACTION, INTRO, DONE } = strings.MOVES[move]
  return (
    <DialogButton
      // If a colleague moves the car meanwhile, an open dialog must not turn into its opposite.
      key={move}
      {...button}
      dialog={(close) => (
        <ReasonDialog
          title={`${ACTION}: ${car.plate}`}
          intro={INTRO}
          confirm={ACTION}
          done={DONE}
          danger={move === 'retire'}
          schema={officeCarApi.hold.body}
          defaults={{ hold: HOLDS[move] }}
          onSubmit={(body) => call(officeCarApi.hold, { params: { id: car.id }, body })}
          onClose={close}
        />
      )}
    >
      {ACTION}
    </DialogButton>
  )
}

export default HoldButton
