import FileDownloadOutlined from '@mui/icons-material/FileDownloadOutlined'
import { Tab, Tabs } from '@mui/material'
import type { ReactNode } from 'react'
import DialogButton from '@/components/forms/DialogButton'
import Page from '@/components/layout/Page'
import Panel from '@/components/layout/Panel'
import ChargeList from '@/components/support/payments/ChargeList'
import DebtByAge from '@/components/support/payments/DebtByAge'
import DebtList from '@/components/support/payments/DebtList'
import ExportDialog from '@/components/support/payments/ExportDialog'
import RefundList from '@/components/support/payments/RefundList'
import useFilters from '@/hooks/useFilters'
import { strings } from '@/lang/support/payments'

const TABS = [
  { tab: '', label: strings.CHARGES, List: ChargeList },
  { tab: 'refunds', label: strings.REFUNDS, List: RefundList },
  { tab: 'debt', label: strings.DEBT, List: DebtList },
] as const

const Payments = (): ReactNode => {
  const [filters, setFilters] = useFilters()
  const shown = TABS.find(({ tab }) => tab === filters.tab) ?? TABS[0]
  const exportButton = (
    <DialogButton variant="contained" startIcon={<FileDownloadOutlined />} dialog={(close) => <ExportDialog onClose={close} />}>
      {strings.EXPORT}
    </DialogButton>
  )
  return (
    <Page title={strings.PAYMENTS} actions={exportButton}>
      <DebtByAge />
      <Panel sx={{ flex: 1, pt: 0.5 }}>
        <Tabs value={shown.tab} onChange={(_, tab: string) => setFilters({ tab, sort: '', order: '' })}>
          {TABS.map(({ tab, label }) => <Tab key={tab} value={tab} label={label} />)}
        </Tabs>
        <shown.List />
      </Panel>
    </Page>
  )
}

export default Payments
