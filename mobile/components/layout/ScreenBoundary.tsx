import { Component, type ReactElement, type ReactNode } from 'react'
import Banner from '@/components/ui/Banner'
import Button from '@/components/ui/Button'
import useCallSupport from '@/hooks/ride/useCallSupport'
import useT from '@/hooks/useT'
import Screen from './Screen'

const BrokenScreen = ({ onRetry }: { onRetry: () => void }): ReactElement => {
  const t = useT()
  const { phone, ...call } = useCallSupport()
  return (
    <Screen title={t('common.notLoaded')} footer={<Button label={t('common.retry')} onPress={onRetry} />}>
      <Banner tone="danger" title={t('common.failure.unknown')} text={t('ride.commands.askSupport', { phone })} action={call} />
    </Screen>
  )
}

/** An error while drawing a screen would close a release build, and with it a driver's way to the car and to support. */
class ScreenBoundary extends Component<{ children: ReactNode }, { broken: boolean }> {
  state = { broken: false }

  static getDerivedStateFromError(): { broken: boolean } {
    return { broken: true }
  }

  render(): ReactNode {
    return this.state.broken ? <BrokenScreen onRetry={() => this.setState({ broken: false })} /> : this.props.children
  }
}

export default ScreenBoundary
