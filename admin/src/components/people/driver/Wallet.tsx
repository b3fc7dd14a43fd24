import { cardExpiry, cardName } from '@hvilina/format'
import type { DriverFile } from '@hvilina/types'
import ConfirmationNumberOutlined from '@mui/icons-material/ConfirmationNumberOutlined'
import CreditCardOutlined from '@mui/icons-material/CreditCardOutlined'
import { Box, Stack, Typography } from '@mui/material'
import type { ReactNode } from 'react'
import Panel from '@/components/layout/Panel'
import StatusChip from '@/components/layout/StatusChip'
import TermChip from '@/components/layout/TermChip'
import { useOffice } from '@/context/OfficeContext'
import { strings } from '@/lang/people/drivers'

const Holding = ({ icon, name, until, chip }: { icon: ReactNode, name: string, until: string, chip: ReactNode }): ReactNode => (
  <Stack direction="row" alignItems="center" gap={1.5}>
    {icon}
    <Box flex={1}>
      <Typography variant="h3">{name}</Typography>
      <Typography variant="body2" color="textSecondary">{strings.VALID_UNTIL(until)}</Typography>
    </Box>
    {chip}
  </Stack>
)

const Wallet = ({ driver: { cards, passes } }: { driver: DriverFile }): ReactNode => {
  const { format } = useOffice()
  return (
    <Panel title={strings.CARDS_AND_PASSES}>
      {cards.length === 0 && <Typography variant="body2" color="textSecondary">{strings.NO_CARD}</Typography>}
      {cards.map((card) => (
        <Holding
          key={card.id}
          icon={<CreditCardOutlined color="primary" />}
          name={cardName(card)}
          until={cardExpiry(card)}
          chip={card.isDefault && <StatusChip tone="brand" label={strings.DEFAULT_CARD} />}
        />
      ))}
      {passes.filter(({ status }) => status === 'active').map((pass) => (
        <Holding
          key={pass.id}
          icon={<ConfirmationNumberOutlined color="primary" />}
          name={strings.MINUTES_LEFT(pass.minutesLeft, pass.minutesTotal)}
          until={format.date(pass.validUntil)}
          chip={<TermChip term="carClass" value={pass.class} />}
        />
      ))}
    </Panel>
  )
}

export default Wallet
