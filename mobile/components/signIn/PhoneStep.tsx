import { parsePhone } from '@hvilina/format'
import { accountApi } from '@hvilina/types/driver'
import { useMutation } from '@tanstack/react-query'
import { type ReactElement, useState } from 'react'
import TextField from '@/components/form/TextField'
import Screen from '@/components/layout/Screen'
import Button from '@/components/ui/Button'
import Text from '@/components/ui/Text'
import useSettings from '@/hooks/useSettings'
import useT from '@/hooks/useT'
import { call } from '@/services/apiClient'
import { isUnanswered, messageOf } from '@/utils/failure'
import Pitch from './Pitch'

interface PhoneStepProps {
  typed: string
  onType: (typed: string) => void
  /** Gets the number in E.164. */
  onSent: (phone: string) => void
}

const PhoneStep = ({ typed, onType, onSent }: PhoneStepProps): ReactElement => {
  const t = useT()
  const phone = parsePhone(typed, useSettings().country.region)
  const [tried, setTried] = useState(false)
  const request = useMutation({
    mutationFn: (to: string) => call(accountApi.requestCode, { body: { phone: to } }),
    onSuccess: (_, to) => onSent(to),
  })

  const submit = (): void => {
    setTried(true)
    if (phone && !request.isPending) {
      request.mutate(phone)
    }
  }

  const label = t(isUnanswered(request.error) ? 'common.retry' : 'signIn.getCode')
  return (
    <Screen title={t('signIn.title')} footer={<Button label={label} busy={request.isPending} onPress={submit} />}>
      <Pitch />
      <Text tone="muted">{t('signIn.phoneIntro')}</Text>
      <TextField
        label={t('signIn.phone')}
        value={typed}
        onChangeText={onType}
        onSubmitEditing={submit}
        error={tried && !phone ? t('signIn.badPhone') : request.error && messageOf(request.error)}
        inputMode="tel"
        autoComplete="tel"
        autoFocus
      />
    </Screen>
  )
}

export default PhoneStep
