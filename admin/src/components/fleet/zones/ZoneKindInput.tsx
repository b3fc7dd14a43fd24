import type { ZoneKind } from '@hvilina/types'
import type { ReactNode } from 'react'
import { useWatch } from 'react-hook-form'
import SelectInput from '@/components/forms/SelectInput'
import { strings } from '@/lang/fleet/zones'

const ZoneKindInput = (): ReactNode => {
  const kind: ZoneKind | undefined = useWatch({ name: 'kind' })
  return <SelectInput name="kind" label={strings.KIND} options={strings.KINDS} hint={kind && strings.KIND_HINTS[kind]} />
}

export default ZoneKindInput
