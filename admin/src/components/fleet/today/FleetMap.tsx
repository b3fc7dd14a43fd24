import { type CarSpot, type CarState, officeCarApi } from '@hvilina/types'
import { Dots } from '@hvilina/webmap'
import { Alert, Box, ButtonBase, Stack, type SxProps } from '@mui/material'
import { type ReactNode, useEffect, useMemo, useState } from 'react'
import { useNavigate } from 'react-router-dom'
import CityMap from '@/components/map/CityMap'
import { ZonesLayer } from '@/components/map/layers'
import { LIVE } from '@/config/refresh'
import { colours, FLOATING_SHADOW } from '@/config/theme'
import { useOffice } from '@/context/OfficeContext'
import useApi from '@/hooks/useApi'
import useLayer from '@/hooks/useLayer'
import { strings } from '@/lang/fleet/today'
import pageOf from '@/utils/pageOf'

const STATE_COLOURS: Record<CarState, string> = {
  free: colours.success,
  in_trip: colours.brand,
  booked: colours.warning,
  service: colours.outline,
}

const CarDots = ({ cars, only }: { cars: CarSpot[], only: CarState | null }): null => {
  const navigate = useNavigate()
  const dots = useMemo(() => new Dots<CarSpot>({
    scheme: 'light',
    colourOf: ({ state }) => STATE_COLOURS[state],
    labelOf: ({ plate }) => plate,
    onPick: ({ id }) => navigate(pageOf({ kind: 'car', id })),
  }), [navigate])
  useLayer(dots)
  useEffect(() => dots.show(cars.filter(({ state }) => !only || state === only)), [dots, cars, only])
  return null
}

/** The legend counts the cars by state, and a press on one state leaves only its cars on the map. */
const LiveCars = (): ReactNode => {
  const { format } = useOffice()
  // Some car has moved at nearly every poll, so comparing thousands with the last answer would only cost time.
  const { data: cars, error } = useApi(officeCarApi.spots, { ...LIVE, structuralSharing: false })
  const [only, setOnly] = useState<CarState | null>(null)
  return (
    <Stack direction="row" flexWrap="wrap" gap={1} sx={styles.legend}>
      {cars && <CarDots cars={cars} only={only} />}
      {cars && (Object.keys(STATE_COLOURS) as CarState[]).map((state) => (
        <ButtonBase key={state} aria-pressed={state === only} onClick={() => setOnly(state === only ? null : state)} sx={styles.pill}>
          <Box component="span" width={9} height={9} borderRadius="50%" bgcolor={STATE_COLOURS[state]} />
          {strings.CARS_THAT_ARE[state]} {format.number(cars.filter((car) => car.state === state).length)}
        </ButtonBase>
      ))}
      {error && <Alert severity="warning" sx={{ flexBasis: '100%' }}>{strings.NOT_LIVE} {error.message}</Alert>}
    </Stack>
  )
}

/** Every car where it is now. It fills the place that it is given. */
const FleetMap = (): ReactNode => (
  <CityMap label={strings.FLEET_MAP} sx={{ flex: 1, minHeight: 420 }}>
    <ZonesLayer />
    <LiveCars />
  </CityMap>
)

const styles = {
  legend: { position: 'absolute', inset: '14px 14px auto', pointerEvents: 'none' },
  pill: {
    height: 36,
    px: 1.5,
    gap: 0.875,
    borderRadius: 18,
    font: 'inherit',
    fontSize: '0.8125rem',
    fontWeight: 700,
    bgcolor: colours.surface,
    boxShadow: FLOATING_SHADOW,
    pointerEvents: 'auto',
    '&[aria-pressed=true]': { color: colours.brand, bgcolor: colours.brandTint, boxShadow: `0 0 0 1.5px ${colours.brand}` },
  },
} satisfies Record<string, SxProps>

export default FleetMap
