import type { Tone } from '@hvilina/theme'
import type { UserStatus } from '@hvilina/types/driver'
import type { IconName } from '@/components/ui/Icon'

const STATUS_LOOKS: Record<UserStatus, { icon: IconName, tone: Tone }> = {
  guest: { icon: 'card-account-details-outline', tone: 'brand' },
  pending: { icon: 'clock-outline', tone: 'warning' },
  approved: { icon: 'check-decagram-outline', tone: 'success' },
  rejected: { icon: 'close-circle-outline', tone: 'danger' },
  blocked: { icon: 'cancel', tone: 'danger' },
}

export default STATUS_LOOKS
