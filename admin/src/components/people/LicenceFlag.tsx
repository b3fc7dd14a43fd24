import type { LicenceHistory } from '@hvilina/types'
import { Alert, AlertTitle, Stack } from '@mui/material'
import type { ReactNode } from 'react'
import PageLink from '@/components/layout/PageLink'
import TermChip from '@/components/layout/TermChip'
import { strings } from '@/lang/people/applicants'
import pageOf from '@/utils/pageOf'

const LicenceFlag = ({ history: { accounts, deletedAccount, blocked } }: { history: LicenceHistory }): ReactNode =>
  (accounts.length > 0 || deletedAccount || blocked) && (
    <Alert severity={blocked ? 'error' : 'warning'}>
      <AlertTitle>{blocked ? strings.LICENCE_BLOCKED : strings.SEEN_BEFORE}</AlertTitle>
      <Stack gap={0.5}>
        {accounts.map(({ id, fullName, status }) => (
          <span key={id}>
            {strings.OTHER_ACCOUNT} <PageLink to={pageOf({ kind: 'driver', id })}>{fullName}</PageLink>
            {' '}<TermChip term="userStatus" value={status} />
          </span>
        ))}
        {deletedAccount && strings.DELETED_ACCOUNT}
      </Stack>
    </Alert>
  )

export default LicenceFlag
