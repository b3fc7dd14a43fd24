import type { Rental } from '@hvilina/types'
import type { ReactElement } from 'react'
import Badge from '@/components/ui/Badge'
import useT from '@/hooks/useT'

const TONES = { pending: 'brand', paid: 'success', failed: 'warning', debt: 'danger' } as const

const ChargeBadge = ({ rental: { chargeStatus, costTotal, payment } }: { rental: Rental }): ReactElement => {
  const t = useT()
  const status = t(`ride.charge.${costTotal === 0 ? 'free' : chargeStatus}`)
  const card = chargeStatus === 'paid' && payment?.card
  return <Badge tone={TONES[chargeStatus]} label={card ? `${status} · ${card.brand} ${card.last4}` : status} />
}

export default ChargeBadge
