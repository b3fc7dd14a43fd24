import { LANGUAGES, type Place, type Point, pointSchema, pricingApi } from '@hvilina/types'
import type { ReactNode } from 'react'
import { useFormContext, useWatch } from 'react-hook-form'
import InputRow from '@/components/forms/InputRow'
import NumberInput from '@/components/forms/NumberInput'
import ReasonDialog from '@/components/forms/ReasonDialog'
import TextInput from '@/components/forms/TextInput'
import CityMap from '@/components/map/CityMap'
import { FitView, PlacePin, ZonesLayer } from '@/components/map/layers'
import { strings } from '@/lang/pricing/places'
import { strings as pricing } from '@/lang/pricing/pricing'
import { call } from '@/services/apiClient'
import { language } from '@/utils/language'

// About a metre.
const DECIMALS = 5

const PointPicker = ({ place }: { place?: Place }): ReactNode => {
  const { setValue } = useFormContext()
  const point = pointSchema.safeParse(useWatch()).data
  const pick = (picked: Point): void =>
    (['lat', 'lng'] as const).forEach((axis) => setValue(axis, Number(picked[axis].toFixed(DECIMALS)), { shouldValidate: true }))
  return (
    <CityMap label={strings.MAP} onPick={pick} sx={{ height: 340 }}>
      <ZonesLayer />
      {point && <PlacePin {...point} />}
      {place && <FitView points={[place]} />}
    </CityMap>
  )
}

const PlaceDialog = ({ place, onClose }: { place?: Place, onClose: () => void }): ReactNode => (
  <ReasonDialog
    title={place?.names[language] ?? strings.ADD}
    intro={strings.INTRO}
    done={strings.SAVED}
    width="md"
    schema={pricingApi.addPlace.body}
    defaults={place}
    onSubmit={(body) => (place ? call(pricingApi.editPlace, { params: { id: place.id }, body }) : call(pricingApi.addPlace, { body }))}
    onClose={onClose}
  >
    <InputRow>
      {LANGUAGES.map((each) => <TextInput key={each} name={`names.${each}`} label={pricing.IN_LANGUAGE[each]} />)}
    </InputRow>
    <PointPicker place={place} />
    <InputRow>
      <NumberInput name="lat" label={strings.LATITUDE} />
      <NumberInput name="lng" label={strings.LONGITUDE} />
    </InputRow>
  </ReasonDialog>
)

export default PlaceDialog
