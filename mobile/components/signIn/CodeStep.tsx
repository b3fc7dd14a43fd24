import { formatPhone } from '@hvilina/format'
import { LIMITS } from '@hvilina/rules'
import { accountApi } from '@hvilina/types/driver'
import { useMutation } from '@tanstack/react-query'
import { type ReactElement, useState } from 'react'
import { StyleSheet, View } from 'react-native'
import TextField from '@/components/form/TextField'
import Screen from '@/components/layout/Screen'
import Button from '@/components/ui/Button'
import Row from '@/components/ui/Row'
import Text from '@/components/ui/Text'
import { FONTS } from '@/config/theme'
import useGoOn from '@/hooks/navigation/useGoOn'
import useAdapters from '@/hooks/useAdapters'
import useT from '@/hooks/useT'
import { call } from '@/services/apiClient'
import { beginSession } from '@/stores/sessionStore'
import { isUnanswered, messageOf } from '@/utils/failure'
import * as toast from '@/utils/toast'

const CODE_LENGTH = LIMITS.signInCodeDigits

const CodeStep = ({ phone, onBack }: { phone: string, onBack: () => void }): ReactElement => {
  const t = useT()
  const goOn = useGoOn()
  const { tokenStore, deviceName } = useAdapters()
  const [code, setCode] = useState('')
  const verify = useMutation({
    mutationFn: async (digits: string) =>
      beginSession(tokenStore, await call(accountApi.verifyCode, { body: { phone, code: digits, deviceName } })),
    onSuccess: goOn,
  })
  const resend = useMutation({
    mutationFn: () => call(accountApi.requestCode, { body: { phone } }),
    onSuccess: () => {
      setCode('')
      verify.reset()
      toast.success(t('signIn.resent'))
    },
    onError: toast.failure,
  })

  const type = (typed: string): void => {
    const digits = typed.replace(/\D/g, '').slice(0, CODE_LENGTH)
    setCode(digits)
    if (digits.length === CODE_LENGTH && digits !== code && !verify.isPending) {
      verify.mutate(digits)
    }
  }

  const submit = (
    <Button
      label={t(isUnanswered(verify.error) ? 'common.retry' : 'signIn.title')}
      reason={code.length < CODE_LENGTH ? t('signIn.shortCode', { length: CODE_LENGTH }) : null}
      busy={verify.isPending}
      onPress={() => verify.mutate(code)}
    />
  )
  return (
    <Screen title={t('signIn.title')} onBack={onBack} footer={submit}>
      <View>
        <Text tone="muted">{t('signIn.codeIntro')}</Text>
        <Text variant="heading">{formatPhone(phone)}</Text>
      </View>
      <TextField
        label={t('signIn.code')}
        value={code}
        onChangeText={type}
        error={verify.error && messageOf(verify.error)}
        inputMode="numeric"
        autoComplete="one-time-code"
        autoFocus
        style={styles.code}
      />
      <Row spread wrap gap={0} style={styles.links}>
        <Button kind="text" label={t('signIn.resend')} busy={resend.isPending} onPress={resend.mutate} />
        <Button kind="text" label={t('signIn.changePhone')} onPress={onBack} />
      </Row>
    </Screen>
  )
}

const styles = StyleSheet.create({
  code: { minHeight: 68, fontFamily: FONTS.extraBold, fontSize: 28, letterSpacing: 10, textAlign: 'center' },
  links: { marginHorizontal: -8 },
})

export default CodeStep
