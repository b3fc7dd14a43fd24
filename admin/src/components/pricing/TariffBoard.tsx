import { CLASS_GLYPHS, CLASS_TONES } from '@hvilina/theme'
import { CAR_CLASSES, type CarClass, fleetApi, TARIFF_KINDS } from '@hvilina/types'
import { Avatar, Box, SvgIcon } from '@mui/material'
import type { ReactNode } from 'react'
import Loaded from '@/components/layout/Loaded'
import Panel from '@/components/layout/Panel'
import TariffCard from '@/components/pricing/TariffCard'
import { colours } from '@/config/theme'
import useApi from '@/hooks/useApi'
import { terms } from '@/lang/terms'

const ClassMark = ({ carClass }: { carClass: CarClass }): ReactNode => (
  <Avatar sx={{ width: 32, height: 32, bgcolor: colours[CLASS_TONES[carClass]] }}>
    <SvgIcon fontSize="small"><path d={CLASS_GLYPHS[carClass]} fillRule="evenodd" /></SvgIcon>
  </Avatar>
)

const TariffBoard = (): ReactNode => (
  <Loaded query={useApi(fleetApi.tariffs)}>
    {(tariffs) => (
      <Box display="grid" gridTemplateColumns="repeat(auto-fit, minmax(320px, 1fr))" alignItems="start" gap={2}>
        {CAR_CLASSES.map((carClass) => (
          <Panel key={carClass} title={terms.carClass[carClass]} actions={<ClassMark carClass={carClass} />}>
            {TARIFF_KINDS.map((kind) => (
              <TariffCard key={kind} carClass={carClass} kind={kind} ofClass={tariffs.filter((tariff) => tariff.class === carClass)} />
            ))}
          </Panel>
        ))}
      </Box>
    )}
  </Loaded>
)

export default TariffBoard
