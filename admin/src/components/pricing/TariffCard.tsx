import { type CarClass, pricingApi, type Tariff, type TariffKind } from '@hvilina/types'
import { Box, Stack, Typography } from '@mui/material'
import type { ReactNode } from 'react'
import DialogButton from '@/components/forms/DialogButton'
import ReasonDialog from '@/components/forms/ReasonDialog'
import TariffDialog from '@/components/pricing/TariffDialog'
import { colours } from '@/config/theme'
import { useOffice } from '@/context/OfficeContext'
import { strings as common } from '@/lang/common'
import { strings } from '@/lang/pricing/tariffs'
import { terms } from '@/lang/terms'
import { call } from '@/services/apiClient'

const Prices = ({ tariff }: { tariff: Tariff }): ReactNode => {
  const { format } = useOffice()
  const { kind, driveRate, dailyPrice, passPrice, passMinutes, passDays } = tariff
  const per = {
    minute: strings.A_MINUTE,
    daily: strings.A_DAY,
    fix: strings.A_QUOTED_MINUTE,
    pass: strings.A_PASS(passMinutes ?? 0, passDays ?? 0),
  }
  return (
    <>
      <Stack direction="row" alignItems="baseline" gap={1}>
        <Typography variant="h1" component="span">{format.price(passPrice ?? dailyPrice ?? driveRate)}</Typography>
        <Typography variant="body2" color="textSecondary">{per[kind]}</Typography>
      </Stack>
      <Stack component="dl" direction="row" justifyContent="space-between" gap={1} m={0} mt={1}>
        {(['driveRate', 'parkRate', 'extInsuranceRate', 'freeWaitMin'] as const).map((rate) => (
          <div key={rate}>
            <Typography component="dt" variant="caption" color="textSecondary">{strings.RATES[rate]}</Typography>
            <Typography component="dd" variant="body2" fontWeight={700}>
              {(rate === 'freeWaitMin' ? format.duration : format.money)(tariff[rate])}
            </Typography>
          </div>
        ))}
      </Stack>
    </>
  )
}

const TariffCard = ({ carClass, kind, ofClass }: { carClass: CarClass, kind: TariffKind, ofClass: Tariff[] }): ReactNode => {
  const editable = useOffice().can('pricing')
  const tariff = ofClass.find((candidate) => candidate.kind === kind)
  const title = `${terms.carClass[carClass]} · ${terms.tariffKind[kind]}`

  const edit = (close: () => void): ReactNode =>
    <TariffDialog title={title} carClass={carClass} kind={kind} pattern={tariff ?? ofClass[0]} onClose={close} />

  const withdraw = (close: () => void): ReactNode => tariff && (
    <ReasonDialog
      title={title}
      intro={`${strings.WITHDRAW_INTRO} ${strings.RUNNING_TRIPS}`}
      confirm={strings.WITHDRAW}
      done={strings.WITHDRAWN}
      danger
      schema={pricingApi.withdrawTariff.body}
      onSubmit={(body) => call(pricingApi.withdrawTariff, { params: { id: tariff.id }, body })}
      onClose={close}
    />
  )

  return (
    <Box role="group" aria-label={title} pt={1} borderTop={`1px solid ${colours.line}`}>
      <Stack direction="row" alignItems="center" minHeight={32} mr={-1}>
        <Typography variant="h3" flex={1}>{terms.tariffKind[kind]}</Typography>
        {editable && tariff && <DialogButton size="small" dialog={withdraw} sx={{ color: colours.muted }}>{strings.WITHDRAW}</DialogButton>}
        {editable && <DialogButton size="small" dialog={edit}>{tariff ? common.EDIT : strings.OFFER}</DialogButton>}
      </Stack>
      {tariff ? <Prices tariff={tariff} /> : <Typography variant="body2" color="textSecondary">{strings.NOT_OFFERED}</Typography>}
    </Box>
  )
}

export default TariffCard
