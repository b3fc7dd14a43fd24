import { helpApi } from '@hvilina/types/driver'
import { useQuery } from '@tanstack/react-query'
import type { ReactElement } from 'react'
import StaleNotice from '@/components/layout/StaleNotice'
import Button from '@/components/ui/Button'
import Card from '@/components/ui/Card'
import Row from '@/components/ui/Row'
import Text from '@/components/ui/Text'
import useT from '@/hooks/useT'
import { queryOf } from '@/services/queries'

/** What is on record for the car already, and so is not this driver's. */
const KnownDamage = ({ rentalId }: { rentalId: string }): ReactElement => {
  const t = useT()
  const query = useQuery(queryOf(helpApi.knownDamage, { params: { id: rentalId } }))
  const { data: marks, isError, refetch } = query
  return (
    <Card>
      <Row spread wrap>
        <Text variant="strong" role="heading">{t('ride.inspection.known')}</Text>
        {marks && marks.length > 0 && <Text variant="strong" tone="brand">{t('ride.inspection.marks', { count: marks.length })}</Text>}
      </Row>
      {marks
        ? <Text variant="caption">{marks.map(({ note }) => note).join(' · ') || t('ride.inspection.noneKnown')}</Text>
        : <Text variant="caption">{t(isError ? 'common.notLoaded' : 'common.loading')}</Text>}
      {!marks && isError && <Button kind="text" label={t('common.retry')} onPress={refetch} />}
      <StaleNotice queries={[query]} />
    </Card>
  )
}

export default KnownDamage
