import { pricingApi, type Promo } from '@hvilina/types'
import type { ReactNode } from 'react'
import DateTimeInput from '@/components/forms/DateTimeInput'
import MoneyInput from '@/components/forms/MoneyInput'
import NumberInput from '@/components/forms/NumberInput'
import ReasonDialog from '@/components/forms/ReasonDialog'
import TextInput from '@/components/forms/TextInput'
import { strings } from '@/lang/pricing/promos'
import { call } from '@/services/apiClient'

const PromoDialog = ({ promo, onClose }: { promo?: Promo, onClose: () => void }): ReactNode => (
  <ReasonDialog
    title={promo?.code ?? strings.ADD}
    done={strings.SAVED}
    schema={pricingApi.addPromo.body}
    defaults={promo ?? { startsAt: new Date().toISOString(), endsAt: null, maxUses: null }}
    onSubmit={(body) => (promo ? call(pricingApi.editPromo, { params: { id: promo.id }, body }) : call(pricingApi.addPromo, { body }))}
    onClose={onClose}
  >
    <TextInput name="code" label={strings.CODE} hint={strings.CODE_HINT} autoComplete="off" autoFocus />
    <MoneyInput name="amount" label={strings.BONUS} />
    <DateTimeInput name="startsAt" label={strings.STARTS} />
    <DateTimeInput name="endsAt" label={strings.ENDS} hint={strings.ENDS_HINT} />
    <NumberInput name="maxUses" label={strings.MAX_USES} hint={strings.MAX_USES_HINT} />
  </ReasonDialog>
)

export default PromoDialog
