import { type FleetCar, type InputOf, officeCarApi } from '@hvilina/types'
import { Box } from '@mui/material'
import type { ReactNode } from 'react'
import { useNavigate } from 'react-router-dom'
import CheckboxInput from '@/components/forms/CheckboxInput'
import NumberInput from '@/components/forms/NumberInput'
import ReasonDialog from '@/components/forms/ReasonDialog'
import SelectInput from '@/components/forms/SelectInput'
import TextInput from '@/components/forms/TextInput'
import { strings } from '@/lang/fleet/cars'
import { terms } from '@/lang/terms'
import { carPapersFormSchema } from '@/models/CarPapersForm'
import { call } from '@/services/apiClient'
import pageOf from '@/utils/pageOf'

/** Edits a car's papers, or with no car adds one and opens its page. */
const CarDialog = ({ car, onClose }: { car?: FleetCar, onClose: () => void }): ReactNode => {
  const navigate = useNavigate()
  const save = (body: InputOf<typeof officeCarApi.add>['body']): Promise<unknown> => (car
    ? call(officeCarApi.edit, { params: { id: car.id }, body })
    : call(officeCarApi.add, { body }).then(({ id }) => navigate(pageOf({ kind: 'car', id }))))

  return (
    <ReasonDialog
      title={car ? strings.EDIT_CAR(car.plate) : strings.ADD}
      intro={!car && strings.ADD_INTRO}
      done={strings.SAVED}
      width="sm"
      schema={carPapersFormSchema}
      defaults={car ?? { class: 'economy', body: 'saloon', reason: strings.NEW_CAR }}
      onSubmit={save}
      onClose={onClose}
    >
      <Box display="grid" gridTemplateColumns={{ sm: '1fr 1fr' }} gap={2.25}>
        <TextInput name="plate" label={strings.PLATE} placeholder="4127 KM-7" autoFocus />
        <TextInput name="model" label={strings.MODEL} placeholder="Volkswagen Polo" />
        <SelectInput name="class" label={strings.CLASS} options={terms.carClass} />
        <SelectInput name="body" label={strings.BODY} options={strings.BODIES} />
        <TextInput name="telematicsId" label={strings.UNIT} hint={strings.UNIT_HINT} />
        <NumberInput name="fullRangeKm" label={strings.RANGE} unit={strings.KM} hint={strings.RANGE_HINT} />
        <TextInput
          name="fuelPin"
          label={strings.PIN}
          hint={car?.hasFuelPin ? strings.PIN_KEPT : strings.PIN_HINT}
          inputMode="numeric"
          autoComplete="off"
        />
        {car?.hasFuelPin && <Box pt={0.875}><CheckboxInput name="noFuelCard" label={strings.REMOVE_PIN} /></Box>}
      </Box>
    </ReasonDialog>
  )
}

export default CarDialog
