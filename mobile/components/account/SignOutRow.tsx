import { accountApi } from '@hvilina/types/driver'
import { useMutation } from '@tanstack/react-query'
import { type ReactElement, useState } from 'react'
import Dialog from '@/components/ui/Dialog'
import ListRow from '@/components/ui/ListRow'
import useAdapters from '@/hooks/useAdapters'
import useCurrentRental from '@/hooks/useCurrentRental'
import useMe from '@/hooks/useMe'
import useT from '@/hooks/useT'
import { call } from '@/services/apiClient'
import { endSession } from '@/stores/sessionStore'

const SignOutRow = (): ReactElement => {
  const t = useT()
  const { tokenStore } = useAdapters()
  const { data: rental } = useCurrentRental()
  const standing = useMe().data?.status === 'blocked' ? 'blocked' : 'open'
  // A blocked driver can't sign in again, and would be left with a car that they can't lock.
  const wouldStrand = standing === 'blocked' && Boolean(rental)
  const [asking, setAsking] = useState(false)
  // The phone forgets the session even where the server can't be told.
  const signOut = useMutation({ mutationFn: () => call(accountApi.signOut), onSettled: () => endSession(tokenStore) })
  return (
    <>
      <ListRow icon="logout" title={t('account.signOut.action')} trailing={null} onPress={() => setAsking(true)} />
      {asking && (
        <Dialog
          title={t('account.signOut.question')}
          text={t(`account.signOut.${standing}.${rental ? 'duringRental' : 'text'}`)}
          confirmLabel={t('account.signOut.action')}
          danger={Boolean(rental)}
          busy={signOut.isPending}
          onConfirm={wouldStrand ? undefined : signOut.mutate}
          onCancel={() => setAsking(false)}
        />
      )}
    </>
  )
}

export default SignOutRow
