import { fixAllowanceMin, LIMITS } from '@hvilina/rules'
import type { Tariff } from '@hvilina/types/driver'
import type { ReactNode } from 'react'
import Text from '@/components/ui/Text'
import type { FixOffer } from '@/hooks/map/useFixOffer'
import usePassMinutes from '@/hooks/map/usePassMinutes'
import useFormat from '@/hooks/useFormat'
import useT from '@/hooks/useT'

interface TariffTermsProps {
  tariff: Tariff
  fix: FixOffer
}

/** Whatever could make the bill differ from the price on the tile. */
const useCaveats = ({ tariff, fix: { price, quote } }: TariffTermsProps): string[] => {
  const t = useT()
  const format = useFormat()
  const minutes = usePassMinutes(tariff.class)
  const rate = format.money(tariff.driveRate)
  if (tariff.kind === 'daily') {
    return [t('car.terms.daily', { rate })]
  }
  if (tariff.kind !== 'fix') {
    const noPass = tariff.kind === 'pass' ? [t('car.terms.noPass')] : []
    return minutes > 0 ? [t('car.terms.pass', { minutes, rate, parkRate: format.money(tariff.parkRate) })] : noPass
  }
  if (!price) {
    return []
  }
  return [
    t('car.terms.fix', {
      price: format.money(price.price),
      allowance: format.duration(fixAllowanceMin(price.quotedMin)),
      quoted: format.duration(price.quotedMin),
      rate,
    }),
    t('car.terms.offPin', { distance: format.distance(LIMITS.fixPinM) }),
    ...(quote ? [t('car.terms.holds', { time: format.time(quote.expiresAt) })] : []),
  ]
}

const TariffTerms = (props: TariffTermsProps): ReactNode => {
  const caveats = useCaveats(props)
  return caveats.length > 0 && <Text variant="caption" tone="text" aria-live="polite">{caveats.join(' ')}</Text>
}

export default TariffTerms
