import { firstRunApi } from '@hvilina/types'
import Check from '@mui/icons-material/Check'
import { Avatar, Box, Button, Stack, Typography } from '@mui/material'
import type { ReactNode } from 'react'
import { Link } from 'react-router-dom'
import Panel from '@/components/layout/Panel'
import { colours } from '@/config/theme'
import { useOffice } from '@/context/OfficeContext'
import useApi from '@/hooks/useApi'
import { strings } from '@/lang/staff/firstRun'

const STEPS = [
  { name: 'zones', to: '/zones', duty: 'fleet' },
  { name: 'tariffs', to: '/pricing', duty: 'pricing' },
  { name: 'cars', to: '/fleet?import', duty: 'fleet' },
] as const

/** Leads through what an empty database lacks, and is gone once a car can be booked. */
const FirstRunGuide = (): ReactNode => {
  const { can } = useOffice()
  const done = useApi(firstRunApi.read).data
  const next = done && STEPS.find(({ name }) => !done[name])
  return next && (
    <Panel title={strings.TITLE}>
      <Box component="ol" display="grid" gridTemplateColumns="repeat(auto-fit, minmax(240px, 1fr))" gap={1.5} m={0} p={0}>
        {STEPS.map(({ name, to, duty }, index) => (
          <Stack key={name} component="li" direction="row" gap={1.5} p={2} borderRadius={4} bgcolor={colours.page}>
            <Avatar sx={{ width: 32, height: 32, typography: 'h3', bgcolor: done[name] ? colours.success : colours.text }}>
              {done[name] ? <Check fontSize="small" titleAccess={strings.DONE} /> : index + 1}
            </Avatar>
            <Stack alignItems="start" gap={0.5} pt={0.75}>
              <Typography variant="h3">{strings.STEPS[name].title}</Typography>
              <Typography variant="body2" color="textSecondary" flex={1}>{strings.STEPS[name].hint}</Typography>
              {!done[name] && can(duty) && (
                <Button component={Link} to={to} variant={name === next.name ? 'contained' : 'outlined'} sx={{ mt: 1 }}>
                  {strings.STEPS[name].action}
                </Button>
              )}
            </Stack>
          </Stack>
        ))}
      </Box>
    </Panel>
  )
}

export default FirstRunGuide
