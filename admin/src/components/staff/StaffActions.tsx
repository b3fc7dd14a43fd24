import { operatorApi, type StaffMember } from '@hvilina/types'
import type { ReactNode } from 'react'
import ReasonDialog from '@/components/forms/ReasonDialog'
import RowMenu from '@/components/lists/RowMenu'
import type { Invitation } from '@/components/staff/InvitationDialog'
import RoleInput from '@/components/staff/RoleInput'
import { strings } from '@/lang/staff/staff'
import { call } from '@/services/apiClient'

const StaffActions = ({ member, onInvited }: { member: StaffMember, onInvited: (invitation: Invitation) => void }): ReactNode => {
  const { id, name, role, status } = member
  const disabling = status !== 'disabled'
  const switchLabel = disabling ? strings.DISABLE : strings.ENABLE

  const changeRole = (close: () => void): ReactNode => (
    <ReasonDialog
      title={name}
      confirm={strings.CHANGE_ROLE}
      done={strings.ROLE_CHANGED}
      schema={operatorApi.setRole.body}
      defaults={{ role }}
      onSubmit={(body) => call(operatorApi.setRole, { params: { id }, body })}
      onClose={close}
    >
      <RoleInput />
    </ReasonDialog>
  )
  const reset = (close: () => void): ReactNode => (
    <ReasonDialog
      title={name}
      intro={strings.RESET_INTRO}
      confirm={strings.RESET}
      danger
      schema={operatorApi.reset.body}
      onSubmit={async (body) => onInvited({ name, ...await call(operatorApi.reset, { params: { id }, body }) })}
      onClose={close}
    />
  )
  const switchOver = (close: () => void): ReactNode => (
    <ReasonDialog
      title={name}
      intro={disabling ? strings.DISABLE_INTRO : strings.ENABLE_INTRO}
      confirm={switchLabel}
      danger={disabling}
      schema={operatorApi.setDisabled.body}
      defaults={{ disabled: disabling }}
      onSubmit={(body) => call(operatorApi.setDisabled, { params: { id }, body })}
      onClose={close}
    />
  )

  return <RowMenu of={name} dialogs={{ [strings.CHANGE_ROLE]: changeRole, [strings.RESET]: reset, [switchLabel]: switchOver }} />
}

export default StaffActions
