import { accountApi, bonusApi, PROMO_MAX_LENGTH } from '@hvilina/types/driver'
import { useMutation } from '@tanstack/react-query'
import { type ReactElement, useState } from 'react'
import { Keyboard } from 'react-native'
import TextField from '@/components/form/TextField'
import Button from '@/components/ui/Button'
import Card from '@/components/ui/Card'
import useFormat from '@/hooks/useFormat'
import useT from '@/hooks/useT'
import { call } from '@/services/apiClient'
import { refresh } from '@/services/queries'
import { messageOf } from '@/utils/failure'
import * as toast from '@/utils/toast'

const PromoForm = (): ReactElement => {
  const t = useT()
  const format = useFormat()
  const [code, setCode] = useState('')
  const [error, setError] = useState<string | null>(null)
  const redemption = useMutation({
    mutationFn: () => call(bonusApi.redeem, { body: { code } }),
    onSuccess: ({ credited }) => {
      setCode('')
      Keyboard.dismiss()
      toast.success(t('billing.bonuses.credited', { amount: format.money(credited) }))
    },
    onError: (failure) => setError(messageOf(failure)),
    onSettled: () => refresh(bonusApi.list, accountApi.me),
  })

  const type = (typed: string): void => {
    setCode(typed)
    setError(null)
  }
  const submit = (): void => {
    const empty = code.trim() === ''
    setError(empty ? t('billing.bonuses.noCode') : null)
    if (!empty && !redemption.isPending) {
      redemption.mutate()
    }
  }

  return (
    <Card>
      <TextField
        label={t('billing.bonuses.promo')}
        value={code}
        error={error}
        onChangeText={type}
        onSubmitEditing={submit}
        maxLength={PROMO_MAX_LENGTH}
        autoCapitalize="characters"
        autoCorrect={false}
        enterKeyHint="done"
      />
      <Button kind="secondary" label={t('billing.bonuses.apply')} busy={redemption.isPending} onPress={submit} />
    </Card>
  )
}

export default PromoForm
