import { operatorApi, type StaffMember } from '@hvilina/types'
import type { GridColDef } from '@mui/x-data-grid'
import { type ReactNode, useState } from 'react'
import AddButton from '@/components/forms/AddButton'
import ReasonDialog from '@/components/forms/ReasonDialog'
import TextInput from '@/components/forms/TextInput'
import Loaded from '@/components/layout/Loaded'
import Page from '@/components/layout/Page'
import PageLink from '@/components/layout/PageLink'
import Panel from '@/components/layout/Panel'
import StatusChip from '@/components/layout/StatusChip'
import actionsColumn from '@/components/lists/actionsColumn'
import Grid from '@/components/lists/Grid'
import InvitationDialog, { type Invitation } from '@/components/staff/InvitationDialog'
import RoleInput from '@/components/staff/RoleInput'
import StaffActions from '@/components/staff/StaffActions'
import { useOffice } from '@/context/OfficeContext'
import useApi from '@/hooks/useApi'
import { strings } from '@/lang/staff/staff'
import { terms } from '@/lang/terms'
import { call } from '@/services/apiClient'

const STATUS_TONES = { invited: 'warning', active: 'success', disabled: undefined } as const

const Staff = (): ReactNode => {
  const { operator, format } = useOffice()
  const members = useApi(operatorApi.list)
  const [invitation, setInvitation] = useState<Invitation | null>(null)

  const columns: GridColDef<StaffMember>[] = [
    {
      field: 'name',
      headerName: strings.NAME,
      flex: 1,
      minWidth: 160,
      renderCell: ({ row }) => <PageLink to={`/audit?operatorId=${row.id}`}>{row.name}</PageLink>,
    },
    { field: 'email', headerName: strings.EMAIL, flex: 1.2, minWidth: 200 },
    { field: 'role', headerName: strings.ROLE, width: 160, valueGetter: (_, row) => terms.role[row.role] },
    {
      field: 'status',
      headerName: strings.STATUS,
      width: 130,
      renderCell: ({ row }) => <StatusChip label={strings.STATUSES[row.status]} tone={STATUS_TONES[row.status]} />,
    },
    { field: 'signedInAt', headerName: strings.SIGNED_IN, width: 180, valueFormatter: (at: string | null) => at && format.dateTime(at) },
    // Whoever reset their own access would be signed out before they saw the link.
    actionsColumn((member) => member.id !== operator.id && <StaffActions member={member} onInvited={setInvitation} />),
  ]

  const invite = (close: () => void): ReactNode => (
    <ReasonDialog
      title={strings.INVITE_TITLE}
      confirm={strings.MAKE_LINK}
      schema={operatorApi.invite.body}
      defaults={{ role: 'support' }}
      onSubmit={async (body) => setInvitation({ name: body.name, ...await call(operatorApi.invite, { body }) })}
      onClose={close}
    >
      <TextInput name="name" label={strings.NAME} autoComplete="off" autoFocus />
      <TextInput name="email" label={strings.EMAIL} type="email" autoComplete="off" />
      <RoleInput />
    </ReasonDialog>
  )

  return (
    <Page title={strings.TITLE} actions={<AddButton dialog={invite}>{strings.INVITE}</AddButton>}>
      <Panel>
        <Loaded query={members}>{(rows) => <Grid label={strings.TITLE} rows={rows} columns={columns} />}</Loaded>
      </Panel>
      {invitation && <InvitationDialog {...invitation} onClose={() => setInvitation(null)} />}
    </Page>
  )
}

export default Staff
