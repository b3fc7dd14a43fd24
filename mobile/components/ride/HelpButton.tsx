import type { ReactElement } from 'react'
import RoundButton from '@/components/ui/RoundButton'
import useAppNavigation from '@/hooks/navigation/useAppNavigation'
import useT from '@/hooks/useT'

const HelpButton = ({ kind }: { kind?: 'plain' }): ReactElement => {
  const t = useT()
  const { navigate } = useAppNavigation()
  return <RoundButton kind={kind} icon="headset" label={t('menu.help')} onPress={() => navigate('Help')} />
}

export default HelpButton
