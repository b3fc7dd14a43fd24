import { LIMITS } from '@hvilina/rules'
import { accountApi, type User } from '@hvilina/types/driver'
import { useMutation } from '@tanstack/react-query'
import type { ReactElement } from 'react'
import ApplicationFields from '@/components/account/ApplicationFields'
import QueryView from '@/components/layout/QueryView'
import Screen from '@/components/layout/Screen'
import Banner from '@/components/ui/Banner'
import Button from '@/components/ui/Button'
import Text from '@/components/ui/Text'
import useApplicationForm from '@/hooks/account/useApplicationForm'
import useGoOn from '@/hooks/navigation/useGoOn'
import useMe from '@/hooks/useMe'
import useOfflineReason from '@/hooks/useOfflineReason'
import useT from '@/hooks/useT'
import { call } from '@/services/apiClient'
import { DOCUMENT_SLOTS, forgetApplicationDraft } from '@/stores/applicationDraftStore'
import { forgetPhotos } from '@/stores/photoStore'
import { rememberUser } from '@/stores/sessionStore'
import { failedWith, messageOf } from '@/utils/failure'

const Intro = ({ user }: { user: User }): ReactElement => {
  const t = useT()
  if (user.rejectReason) {
    return <Banner tone="warning" title={t('account.status.reason')} text={user.rejectReason} />
  }
  return user.status === 'approved'
    ? <Banner tone="warning" text={t('account.registration.reapproval')} />
    : <Text tone="muted">{t('account.registration.intro', LIMITS)}</Text>
}

const RegistrationScreen = (): ReactElement => {
  const t = useT()
  const goOn = useGoOn()
  const offlineReason = useOfflineReason()
  const me = useMe()
  const form = useApplicationForm(me.data)
  const send = useMutation({
    mutationFn: () => call(accountApi.apply, { body: form.application }),
    onSuccess: (applicant) => {
      rememberUser(applicant)
      goOn()
      forgetApplicationDraft()
    },
    // The server forgets the photos of a draft that has lain for long.
    onError: (error) => failedWith(error, 'bad_photos') && forgetPhotos(DOCUMENT_SLOTS),
  })

  const footer = (
    <>
      {send.error && <Banner tone="danger" text={messageOf(send.error)} />}
      <Button
        label={t('account.registration.send')}
        reason={offlineReason ?? form.obstacle}
        busy={send.isPending}
        onPress={send.mutate}
      />
    </>
  )
  return (
    <Screen title={t('account.registration.title')} shows={[me]} footer={me.data && footer}>
      <QueryView query={me}>
        {(user) => (
          <>
            <Intro user={user} />
            <ApplicationFields form={form} />
          </>
        )}
      </QueryView>
    </Screen>
  )
}

export default RegistrationScreen
