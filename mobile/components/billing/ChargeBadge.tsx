import { cardName } from '@hvilina/format'
import type { Charge } from '@hvilina/types/driver'
import type { ReactElement } from 'react'
import Badge from '@/components/ui/Badge'
import useT from '@/hooks/useT'

const TONES = { free: 'success', pending: 'brand', paid: 'success', failed: 'warning', debt: 'danger' } as const

/** Whether a trip or a fine is paid, and by which card. A booking that was cancelled free has no charge. */
const ChargeBadge = ({ charge }: { charge: Charge | null }): ReactElement => {
  const t = useT()
  const status = !charge || charge.total === 0 || charge.writtenOff > 0 ? 'free' : charge.chargeStatus
  const label = t(`billing.charge.${status}`)
  return <Badge tone={TONES[status]} label={status === 'paid' && charge?.card ? `${label} · ${cardName(charge.card)}` : label} />
}

export default ChargeBadge
