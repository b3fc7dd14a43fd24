import type { Role } from '@hvilina/types'
import type { ReactNode } from 'react'
import { useWatch } from 'react-hook-form'
import SelectInput from '@/components/forms/SelectInput'
import { strings } from '@/lang/staff/staff'
import { terms } from '@/lang/terms'

const RoleInput = (): ReactNode => {
  const role: Role = useWatch({ name: 'role' })
  return <SelectInput name="role" label={strings.ROLE} options={terms.role} hint={strings.ROLE_HINTS[role]} />
}

export default RoleInput
