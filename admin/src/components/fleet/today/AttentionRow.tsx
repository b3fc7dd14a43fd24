import { type AttentionItem, type AttentionKind, todayApi } from '@hvilina/types'
import CarCrashOutlined from '@mui/icons-material/CarCrashOutlined'
import CreditCardOffOutlined from '@mui/icons-material/CreditCardOffOutlined'
import FmdBadOutlined from '@mui/icons-material/FmdBadOutlined'
import HourglassBottomOutlined from '@mui/icons-material/HourglassBottomOutlined'
import LocalGasStation from '@mui/icons-material/LocalGasStation'
import LockClockOutlined from '@mui/icons-material/LockClockOutlined'
import LockOpenOutlined from '@mui/icons-material/LockOpenOutlined'
import MinorCrash from '@mui/icons-material/MinorCrash'
import ReportProblemOutlined from '@mui/icons-material/ReportProblemOutlined'
import SensorsOffOutlined from '@mui/icons-material/SensorsOffOutlined'
import TaskAltOutlined from '@mui/icons-material/TaskAltOutlined'
import WrongLocationOutlined from '@mui/icons-material/WrongLocationOutlined'
import { Box, Button, Stack, type SvgIcon, Typography } from '@mui/material'
import { memo, type ReactNode, useId } from 'react'
import { Link } from 'react-router-dom'
import DialogButton from '@/components/forms/DialogButton'
import ReasonDialog from '@/components/forms/ReasonDialog'
import { colours } from '@/config/theme'
import { useOffice } from '@/context/OfficeContext'
import { strings } from '@/lang/fleet/attention'
import { call } from '@/services/apiClient'
import pageOf from '@/utils/pageOf'

/** `ofRental` kinds are settled on the rental's page, and the others on the car's. */
const KINDS: Record<AttentionKind, { Icon: typeof SvgIcon, urgent?: true, ofRental?: true }> = {
  moving_unrented: { Icon: MinorCrash, urgent: true },
  end_unanswered: { Icon: LockClockOutlined, urgent: true, ofRental: true },
  unlocked: { Icon: LockOpenOutlined, urgent: true },
  abroad: { Icon: FmdBadOutlined, ofRental: true },
  problem: { Icon: ReportProblemOutlined },
  silent: { Icon: SensorsOffOutlined },
  low_fuel: { Icon: LocalGasStation },
  outside_zone: { Icon: WrongLocationOutlined },
  long_trip: { Icon: HourglassBottomOutlined, ofRental: true },
  charge_unknown: { Icon: CreditCardOffOutlined, ofRental: true },
  damage: { Icon: CarCrashOutlined },
}

const wordsOf = ({ kind, fuelPct, rentalId, problem }: AttentionItem, age: string | null): [title: string, note: string] => {
  if (kind === 'silent') {
    return [age ? strings.SILENT_FOR(age) : strings.NEVER_HEARD, rentalId ? strings.RENTED : strings.OFF_THE_MAP]
  }
  if (kind === 'low_fuel') {
    return [strings.FUEL_AT(fuelPct), strings.OFF_THE_MAP]
  }
  const ago = kind === 'long_trip' ? strings.BEGAN_AGO : strings.AGO
  return [problem ? strings.PROBLEMS[problem.kind] : strings.KINDS[kind], age ? ago(age) : strings.OFF_THE_MAP]
}

const CloseAlert = ({ id, title }: { id: string, title: string }): ReactNode => (
  <DialogButton
    size="small"
    title={strings.CLOSE_ALERT}
    aria-label={strings.CLOSE_ALERT}
    sx={{ minWidth: 0, mr: 0.5, color: colours.muted }}
    dialog={(close) => (
      <ReasonDialog
        title={strings.CLOSE_ALERT}
        intro={title}
        confirm={strings.CLOSE_ALERT}
        done={strings.ALERT_CLOSED}
        schema={todayApi.closeAlert.body}
        onSubmit={(body) => call(todayApi.closeAlert, { params: { id }, body })}
        onClose={close}
      />
    )}
  >
    <TaskAltOutlined fontSize="small" />
  </DialogButton>
)

const AttentionRow = ({ item, ageMin, onCarPage }: { item: AttentionItem, ageMin: number | null, onCarPage: boolean }): ReactNode => {
  const { can, format } = useOffice()
  const textId = useId()
  const { kind, alertId, carId, plate, rentalId, problem } = item
  const { Icon, urgent, ofRental = problem?.outcome === 'review' } = KINDS[kind]
  const [title, note] = wordsOf(item, ageMin ? format.duration(ageMin) : null)
  const rentalPage = rentalId && can('drivers') && (ofRental || onCarPage) && pageOf({ kind: 'rental', id: rentalId })
  const page = rentalPage || (!onCarPage && pageOf({ kind: 'car', id: carId }))

  return (
    <Stack component="li" direction="row" alignItems="center" py={1.375} sx={{ '& + &': { borderTop: `1px solid ${colours.line}` } }}>
      <Icon color={urgent ? 'error' : 'warning'} />
      <Box id={textId} flex={1} minWidth={0} ml={1.5} sx={{ overflowWrap: 'anywhere' }}>
        <Typography fontSize="0.875rem" fontWeight={700}>{title}</Typography>
        <Typography variant="body2" color="textSecondary">{onCarPage ? note : `${plate} · ${note}`}</Typography>
        {onCarPage && problem?.note && <Typography component="q" variant="body2">{problem.note}</Typography>}
      </Box>
      {alertId && <CloseAlert id={alertId} title={`${plate} · ${title}`} />}
      {page && (
        <Button component={Link} to={page} size="small" aria-describedby={textId} sx={{ minWidth: 0, mr: -0.625 }}>
          {onCarPage ? strings.OPEN_RENTAL : strings.OPEN}
        </Button>
      )}
    </Stack>
  )
}

export default memo(AttentionRow)
