import type { ReactElement } from 'react'
import Button from '@/components/ui/Button'
import useAppNavigation from '@/hooks/navigation/useAppNavigation'
import useT from '@/hooks/useT'

const ProblemButton = (): ReactElement => {
  const t = useT()
  const { navigate } = useAppNavigation()
  return <Button kind="text" label={t('ride.problem.open')} onPress={() => navigate('Problem')} />
}

export default ProblemButton
