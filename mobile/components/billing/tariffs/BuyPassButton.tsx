import type { Tariff } from '@hvilina/types/driver'
import type { ReactElement } from 'react'
import Button from '@/components/ui/Button'
import usePurchase from '@/hooks/billing/usePurchase'
import useAppNavigation from '@/hooks/navigation/useAppNavigation'
import useAdapters from '@/hooks/useAdapters'
import useFormat from '@/hooks/useFormat'
import useMe from '@/hooks/useMe'
import useOnline from '@/hooks/useOnline'
import useSettings from '@/hooks/useSettings'
import useT from '@/hooks/useT'
import { useSignedIn } from '@/stores/sessionStore'

const BuyPassButton = ({ tariff, onBought }: { tariff: Tariff, onBought?: () => void }): ReactElement => {
  const t = useT()
  const format = useFormat()
  const { navigate } = useAppNavigation()
  const { purchases } = useAdapters()
  const onSale = useSettings().passesOnSale && purchases !== undefined
  const signedIn = useSignedIn()
  const online = useOnline()
  const { data: user } = useMe()
  const { buy, busy, undelivered } = usePurchase(onBought)

  if (onSale && !signedIn) {
    return <Button label={t('billing.pass.signIn')} onPress={() => navigate('SignIn')} />
  }
  const reason = [
    !onSale && t('billing.pass.notOnSale'),
    (!online || !user) && t('common.needsConnection'),
    user?.status !== 'approved' && t('billing.pass.needsApproval'),
    undelivered && t('billing.pass.waiting'),
  ].find((text) => text !== false)
  const label = t('billing.pass.buy', { price: format.price(tariff.passPrice ?? 0) })
  return <Button label={label} reason={reason} busy={busy} onPress={() => buy(tariff.id)} />
}

export default BuyPassButton
