import { type CarSpot, type CarState, officeCarApi } from '@hvilina/types'
import { createDots } from '@hvilina/webmap'
import { Alert, Box, type BoxProps, ButtonBase, Stack, type SxProps } from '@mui/material'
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
  const dots = useMemo(() => createDots('light', (id) => navigate(pageOf({ kind: 'car', id }))), [navigate])
  useLayer(dots.layer)
  useEffect(() => {
    const shown = cars.filter(({ state }) => !only || state === only)
    dots.show(shown.map(({ plate, state, ...spot }) => ({ ...spot, colour: STATE_COLOURS[state], label: plate })))
  }, [dots, cars, only])
  return null
}

/** Every car where it is now. The legend counts them by state, and a press on one state leaves only its cars on the map. */
const FleetMap = ({ sx }: { sx: BoxProps['sx'] & object }): ReactNode => {
  const { format } = useOffice()
  const { data: cars, error } = useApi(officeCarApi.spots, LIVE)
  const [only, setOnly] = useState<CarState | null>(null)
  return (
    <CityMap label={strings.FLEET_MAP} sx={{ minHeight: 420, ...sx }}>
      <ZonesLayer />
      {cars && <CarDots cars={cars} only={only} />}
      <Stack direction="row" flexWrap="wrap" gap={1} sx={styles.legend}>
        {cars && (Object.keys(STATE_COLOURS) as CarState[]).map((state) => (
          <ButtonBase key={state} aria-pressed={state === only} onClick={() => setOnly(state === only ? null : state)} sx={styles.pill}>
            <Box component="span" width={9} height={9} borderRadius="50%" bgcolor={STATE_COLOURS[state]} />
            {strings.CARS_THAT_ARE[state]} {format.number(cars.filter((car) => car.state === state).length)}
          </ButtonBase>
        ))}
        {error && <Alert severity="warning" sx={{ flexBasis: '100%' }}>{strings.NOT_LIVE} {error.message}</Alert>}
      </Stack>
    </CityMap>
  )
}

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
