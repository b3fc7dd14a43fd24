import { CLASS_TONES } from '@hvilina/theme'
import type { Pass } from '@hvilina/types/driver'
import type { ReactElement, ReactNode } from 'react'
import Badge from '@/components/ui/Badge'
import Banner from '@/components/ui/Banner'
import Card from '@/components/ui/Card'
import ListRow from '@/components/ui/ListRow'
import ProgressBar from '@/components/ui/ProgressBar'
import Row from '@/components/ui/Row'
import Text from '@/components/ui/Text'
import usePurchase from '@/hooks/billing/usePurchase'
import useFormat from '@/hooks/useFormat'
import useOnline from '@/hooks/useOnline'
import usePasses from '@/hooks/usePasses'
import useT from '@/hooks/useT'

const SHOWN_PAST_PASSES = 3

const usePassTexts = (pass: Pass): Record<'title' | 'left' | 'status', string> => {
  const t = useT()
  return {
    title: t('billing.pass.title', { carClass: t(`car.classes.${pass.class}`) }),
    left: t('billing.pass.left', { left: pass.minutesLeft, total: pass.minutesTotal }),
    status: t(`billing.pass.status.${pass.status}`),
  }
}

const ActivePass = ({ pass }: { pass: Pass }): ReactElement => {
  const t = useT()
  const format = useFormat()
  const { title, left, status } = usePassTexts(pass)
  return (
    <Card>
      <Row spread wrap>
        <Text variant="heading" role="heading">{title}</Text>
        <Badge tone="success" label={status} />
      </Row>
      <Text variant="button">{left}</Text>
      <ProgressBar share={pass.minutesLeft / pass.minutesTotal} label={left} tone={CLASS_TONES[pass.class]} />
      <Text variant="caption">{t('billing.pass.until', { date: format.dateTime(pass.validUntil) })}</Text>
    </Card>
  )
}

const PastPass = ({ pass }: { pass: Pass }): ReactElement => {
  const { title, left, status } = usePassTexts(pass)
  return <ListRow title={title} detail={left} trailing={<Badge label={status} />} />
}

/** The Passes that the driver can use, and one that is paid for but has not arrived. */
export const ActivePasses = (): ReactElement => {
  const t = useT()
  const { data: passes, error, refetch, isFetching } = usePasses()
  const online = useOnline()
  const { buy: deliver, undelivered } = usePurchase()
  return (
    <>
      {undelivered && (
        <Banner
          tone="warning"
          title={t('billing.pass.undelivered')}
          text={t('billing.pass.undeliveredText')}
          action={{ label: t('billing.pass.send'), onPress: deliver }}
        />
      )}
      {online && error && !passes && (
        <Banner tone="warning" text={t('billing.pass.notLoaded')} action={{ label: t('common.retry'), busy: isFetching, onPress: refetch }} />
      )}
      {passes?.filter(({ status }) => status === 'active').map((pass) => <ActivePass key={pass.id} pass={pass} />)}
    </>
  )
}

export const PastPasses = (): ReactNode => {
  const t = useT()
  const past = usePasses().data?.filter(({ status }) => status !== 'active').slice(0, SHOWN_PAST_PASSES) ?? []
  return past.length > 0 && <Card list title={t('billing.pass.past')}>{past.map((pass) => <PastPass key={pass.id} pass={pass} />)}</Card>
}
