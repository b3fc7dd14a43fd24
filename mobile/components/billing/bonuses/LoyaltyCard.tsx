import { LIMITS } from '@hvilina/rules'
import type { ReactElement } from 'react'
import Badge from '@/components/ui/Badge'
import Card from '@/components/ui/Card'
import ProgressBar from '@/components/ui/ProgressBar'
import Row from '@/components/ui/Row'
import Text from '@/components/ui/Text'
import useT from '@/hooks/useT'

const { loyaltyTrips: needed, loyaltyDays: days, loyaltyPct: percent } = LIMITS

/** The way to the loyalty credit. */
const LoyaltyCard = ({ trips }: { trips: number }): ReactElement => {
  const t = useT()
  const earning = trips >= needed
  const tone = earning ? 'success' : 'brand'
  const progress = t('billing.bonuses.trips', { done: trips, needed })
  return (
    <Card>
      <Row spread wrap>
        <Text variant="heading" role="heading">{t('billing.bonuses.loyalty', { percent })}</Text>
        <Badge tone={tone} label={progress} />
      </Row>
      <ProgressBar share={trips / needed} label={progress} tone={tone} />
      <Text variant="caption">
        {earning ? t('billing.bonuses.earning', { needed, days }) : t('billing.bonuses.toGo', { count: needed - trips, days })}
      </Text>
    </Card>
  )
}

export default LoyaltyCard
