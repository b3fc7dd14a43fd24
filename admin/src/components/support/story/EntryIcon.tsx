import type { StoryEntry } from '@hvilina/types'
import BookmarkBorderOutlined from '@mui/icons-material/BookmarkBorderOutlined'
import CreditCardOutlined from '@mui/icons-material/CreditCardOutlined'
import DirectionsCarOutlined from '@mui/icons-material/DirectionsCarOutlined'
import DirectionsWalkOutlined from '@mui/icons-material/DirectionsWalkOutlined'
import FeedbackOutlined from '@mui/icons-material/FeedbackOutlined'
import FlagOutlined from '@mui/icons-material/FlagOutlined'
import HistoryOutlined from '@mui/icons-material/HistoryOutlined'
import LocalGasStationOutlined from '@mui/icons-material/LocalGasStationOutlined'
import LocalParkingOutlined from '@mui/icons-material/LocalParkingOutlined'
import LockOpenOutlined from '@mui/icons-material/LockOpenOutlined'
import LockOutlined from '@mui/icons-material/LockOutlined'
import PhotoCameraOutlined from '@mui/icons-material/PhotoCameraOutlined'
import PlaceOutlined from '@mui/icons-material/PlaceOutlined'
import ReceiptLongOutlined from '@mui/icons-material/ReceiptLongOutlined'
import RedeemOutlined from '@mui/icons-material/RedeemOutlined'
import ReportProblemOutlined from '@mui/icons-material/ReportProblemOutlined'
import SupportAgentOutlined from '@mui/icons-material/SupportAgentOutlined'
import VerifiedUserOutlined from '@mui/icons-material/VerifiedUserOutlined'
import WrongLocationOutlined from '@mui/icons-material/WrongLocationOutlined'
import type { SvgIcon } from '@mui/material'
import type { ReactNode } from 'react'

const STEP_ICONS: Record<StoryEntry<'step'>['step'], typeof SvgIcon> = {
  booked: BookmarkBorderOutlined,
  insured: VerifiedUserOutlined,
  arrived: DirectionsWalkOutlined,
  inspected: PhotoCameraOutlined,
  driving: DirectionsCarOutlined,
  parked: LocalParkingOutlined,
  fuel_card: LocalGasStationOutlined,
  last_moved: PlaceOutlined,
  problem: ReportProblemOutlined,
  closed: FlagOutlined,
  off_pin: WrongLocationOutlined,
  backdated: HistoryOutlined,
  made_free: RedeemOutlined,
  disputed: FeedbackOutlined,
}

const iconOf = (entry: StoryEntry): typeof SvgIcon => {
  switch (entry.kind) {
    case 'step':
      return STEP_ICONS[entry.step]
    case 'command':
      return entry.command === 'unlock' ? LockOpenOutlined : LockOutlined
    case 'staff':
      return SupportAgentOutlined
    case 'payment':
      return entry.card ? CreditCardOutlined : ReceiptLongOutlined
  }
}

const EntryIcon = ({ entry }: { entry: StoryEntry }): ReactNode => {
  const Icon = iconOf(entry)
  return <Icon sx={{ fontSize: 16 }} />
}

export default EntryIcon
