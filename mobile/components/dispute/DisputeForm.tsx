import { DISPUTE_TEXT_LENGTH, disputeApi } from '@hvilina/types/driver'
import { useMutation } from '@tanstack/react-query'
import { type ReactElement, useState } from 'react'
import ChoiceRow from '@/components/form/ChoiceRow'
import TextField from '@/components/form/TextField'
import Screen from '@/components/layout/Screen'
import Banner from '@/components/ui/Banner'
import Button from '@/components/ui/Button'
import Card from '@/components/ui/Card'
import ListRow from '@/components/ui/ListRow'
import useOfflineReason from '@/hooks/useOfflineReason'
import useT from '@/hooks/useT'
import { call } from '@/services/apiClient'
import { refresh } from '@/services/queries'
import useDisputeDrafts from '@/stores/disputeDraftStore'
import { messageOf } from '@/utils/failure'
import type { Subject } from './subjects'

interface DisputeFormProps {
  rentalId: string
  subjects: [Subject, ...Subject[]]
  onSent: () => void
  onBack?: () => void
}

const DisputeForm = ({ rentalId, subjects, onSent, onBack }: DisputeFormProps): ReactElement => {
  const t = useT()
  const offlineReason = useOfflineReason()
  const text = useDisputeDrafts((drafts) => drafts[rentalId] ?? '')
  const [first] = subjects
  const [chargeId, choose] = useState(first.chargeId)
  const sending = useMutation({
    mutationFn: () => call(disputeApi.open, { params: { id: rentalId }, body: { text, chargeId } }),
    onSuccess: async () => {
      await refresh(disputeApi.list)
      useDisputeDrafts.setState({ [rentalId]: undefined })
      onSent()
    },
  })

  const unwritten = text.trim() === '' ? t('disputes.writeFirst') : null
  const obstacle = offlineReason ?? unwritten
  const send = <Button label={t('disputes.send')} busy={sending.isPending} reason={obstacle} onPress={sending.mutate} />
  return (
    <Screen title={t('disputes.title')} footer={send} onBack={onBack}>
      {subjects.length > 1 ? (
        <Card list role="radiogroup" aria-label={t('disputes.about')}>
          {subjects.map(({ chargeId: id, ...texts }) => (
            <ChoiceRow key={id} role="radio" checked={id === chargeId} onPress={() => choose(id)} {...texts} />
          ))}
        </Card>
      ) : <Card list><ListRow icon="receipt-text-outline" title={first.title} detail={first.detail} /></Card>}
      <TextField
        multiline
        label={t('disputes.question')}
        placeholder={t('disputes.example')}
        error={sending.error && messageOf(sending.error)}
        maxLength={DISPUTE_TEXT_LENGTH}
        value={text}
        onChangeText={(typed) => useDisputeDrafts.setState({ [rentalId]: typed })}
      />
      <Banner icon="scale-balance" text={t('disputes.promise')} />
    </Screen>
  )
}

export default DisputeForm
