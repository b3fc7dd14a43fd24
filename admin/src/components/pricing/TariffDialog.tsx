import { type CarClass, pricingApi, type Tariff, type TariffEdit, type TariffKind } from '@hvilina/types'
import type { ReactNode } from 'react'
import type { DefaultValues } from 'react-hook-form'
import InputRow from '@/components/forms/InputRow'
import MoneyInput from '@/components/forms/MoneyInput'
import NumberInput from '@/components/forms/NumberInput'
import ReasonDialog from '@/components/forms/ReasonDialog'
import { strings } from '@/lang/pricing/tariffs'
import { call } from '@/services/apiClient'

const USUAL_FREE_WAIT_MIN = 15

interface TariffDialogProps {
  title: string
  carClass: CarClass
  kind: TariffKind
  /** The tariff to replace, or else another of its class, whose rates the new one starts from. */
  pattern?: Tariff
  onClose: () => void
}

const TariffDialog = ({ title, carClass, kind, pattern, onClose }: TariffDialogProps): ReactNode => (
  <ReasonDialog
    title={title}
    intro={`${strings.KIND_INTROS[kind]} ${strings.RUNNING_TRIPS}`}
    done={strings.SAVED}
    width="sm"
    schema={pricingApi.setTariff.body}
    defaults={{
      freeWaitMin: USUAL_FREE_WAIT_MIN,
      ...pattern,
      class: carClass,
      kind,
      replaces: pattern?.kind === kind ? pattern.id : null,
    } as DefaultValues<TariffEdit>}
    onSubmit={(body) => call(pricingApi.setTariff, { body })}
    onClose={onClose}
  >
    {kind === 'daily' && <MoneyInput name="dailyPrice" label={strings.DAILY_PRICE} />}
    {kind === 'pass' && (
      <InputRow>
        <MoneyInput name="passPrice" label={strings.PASS_PRICE} />
        <NumberInput name="passMinutes" label={strings.PASS_MINUTES} />
        <NumberInput name="passDays" label={strings.PASS_DAYS} />
      </InputRow>
    )}
    <InputRow>
      <MoneyInput name="driveRate" label={strings.DRIVING} />
      <MoneyInput name="parkRate" label={strings.PARKING} />
    </InputRow>
    <InputRow>
      <MoneyInput name="extInsuranceRate" label={strings.INSURANCE} />
      <NumberInput name="freeWaitMin" label={strings.FREE_WAITING} unit={strings.MIN} />
    </InputRow>
  </ReasonDialog>
)

export default TariffDialog
