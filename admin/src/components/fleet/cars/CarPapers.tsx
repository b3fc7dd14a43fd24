import type { FleetCar } from '@hvilina/types'
import { Button } from '@mui/material'
import type { ReactNode } from 'react'
import { Link } from 'react-router-dom'
import CarDialog from '@/components/fleet/cars/CarDialog'
import HoldButton from '@/components/fleet/cars/HoldButton'
import DialogButton from '@/components/forms/DialogButton'
import Facts from '@/components/layout/Facts'
import Panel from '@/components/layout/Panel'
import TermChip from '@/components/layout/TermChip'
import { useOffice } from '@/context/OfficeContext'
import { strings as common } from '@/lang/common'
import { strings } from '@/lang/fleet/cars'

const CarPapers = ({ car }: { car: FleetCar }): ReactNode => {
  const { can, format } = useOffice()
  return (
    <Panel
      title={car.model}
      actions={can('fleet') && (
        <>
          {can('staff') && <Button size="small" component={Link} to={`/audit?subjectId=${car.id}`}>{strings.HISTORY}</Button>}
          {car.hold !== 'retired' && <HoldButton car={car} move="retire" size="small" color="error" />}
          <DialogButton size="small" variant="outlined" dialog={(close) => <CarDialog car={car} onClose={close} />}>
            {common.EDIT}
          </DialogButton>
        </>
      )}
    >
      <Facts
        facts={[
          [strings.CLASS, <TermChip term="carClass" value={car.class} />],
          [strings.BODY, strings.BODIES[car.body]],
          [strings.UNIT, car.telematicsId],
          [strings.RANGE, format.distance(car.fullRangeKm * 1000)],
          [strings.PIN, car.hasFuelPin ? strings.PIN_STORED : strings.NO_PIN],
        ]}
      />
    </Panel>
  )
}

export default CarPapers
