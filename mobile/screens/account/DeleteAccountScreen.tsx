import { accountApi } from '@hvilina/types/driver'
import { useMutation } from '@tanstack/react-query'
import { type ReactElement, useState } from 'react'
import DebtBanner from '@/components/billing/DebtBanner'
import Screen from '@/components/layout/Screen'
import Banner from '@/components/ui/Banner'
import Button from '@/components/ui/Button'
import Card from '@/components/ui/Card'
import Dialog from '@/components/ui/Dialog'
import Icon from '@/components/ui/Icon'
import Row from '@/components/ui/Row'
import Text from '@/components/ui/Text'
import useAdapters from '@/hooks/useAdapters'
import useMe from '@/hooks/useMe'
import useOfflineReason from '@/hooks/useOfflineReason'
import useT from '@/hooks/useT'
import { call } from '@/services/apiClient'
import { endSession } from '@/stores/sessionStore'
import { messageOf } from '@/utils/failure'
import * as toast from '@/utils/toast'

const CONSEQUENCES = [
  { name: 'erased', icon: 'trash-can-outline', tone: 'danger' },
  { name: 'lost', icon: 'gift-off-outline', tone: 'warning' },
  { name: 'kept', icon: 'archive-outline', tone: 'brand' },
] as const

const Confirmation = ({ onCancel }: { onCancel: () => void }): ReactElement => {
  const t = useT()
  const { tokenStore } = useAdapters()
  const remove = useMutation({
    mutationFn: () => call(accountApi.remove),
    onSuccess: () => {
      toast.success(t('account.deletion.done'))
      return endSession(tokenStore)
    },
  })
  return (
    <Dialog
      danger
      title={t('account.deletion.question')}
      text={t('account.deletion.final')}
      confirmLabel={t('account.deletion.confirm')}
      busy={remove.isPending}
      onConfirm={remove.mutate}
      onCancel={onCancel}
    >
      {remove.error && <Banner tone="danger" text={messageOf(remove.error)} />}
    </Dialog>
  )
}

const DeleteAccountScreen = (): ReactElement => {
  const t = useT()
  const offlineReason = useOfflineReason()
  const me = useMe()
  const [asking, setAsking] = useState(false)
  const button = (
    <Button kind="danger" label={t('account.deletion.action')} reason={offlineReason} onPress={() => setAsking(true)} />
  )
  return (
    <Screen title={t('account.deletion.title')} shows={[me]} footer={button}>
      <DebtBanner />
      {CONSEQUENCES.map(({ name, icon, tone }) => (
        <Card key={name}>
          <Row>
            <Icon name={icon} tone={tone} />
            <Text variant="heading" role="heading">{t(`account.deletion.${name}.title`)}</Text>
          </Row>
          <Text tone="muted">{t(`account.deletion.${name}.text`)}</Text>
        </Card>
      ))}
      {asking && <Confirmation onCancel={() => setAsking(false)} />}
    </Screen>
  )
}

export default DeleteAccountScreen
