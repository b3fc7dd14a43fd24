import type { ReactElement } from 'react'
import SwitchRow, { type SwitchRowProps } from '@/components/form/SwitchRow'
import useFormat from '@/hooks/useFormat'
import useT from '@/hooks/useT'

interface InsuranceRowProps extends Omit<SwitchRowProps, 'title' | 'icon'> {
  /** Kopecks a minute. It stands under the title unless a `detail` is given. */
  rate: number
}

const InsuranceRow = ({ rate, ...row }: InsuranceRowProps): ReactElement => {
  const t = useT()
  const detail = t('car.insuranceRate', { rate: useFormat().money(rate) })
  return <SwitchRow icon="shield-check-outline" title={t('car.insurance')} detail={detail} {...row} />
}

export default InsuranceRow
