import type { Formatter } from '@hvilina/format'
import { AUDIT_ACTIONS, auditApi, type AuditEntry, operatorApi } from '@hvilina/types'
import HistoryOutlined from '@mui/icons-material/HistoryOutlined'
import { Button, Typography } from '@mui/material'
import type { GridColDef } from '@mui/x-data-grid'
import type { ReactNode } from 'react'
import Empty from '@/components/layout/Empty'
import Page from '@/components/layout/Page'
import PageLink from '@/components/layout/PageLink'
import Panel from '@/components/layout/Panel'
import { FilterBar, PeriodFilter, SelectFilter } from '@/components/lists/filters'
import ServerGrid from '@/components/lists/ServerGrid'
import { useOffice } from '@/context/OfficeContext'
import useApi from '@/hooks/useApi'
import useFilters from '@/hooks/useFilters'
import { strings as common } from '@/lang/common'
import { strings as search } from '@/lang/search'
import { actionNames, strings } from '@/lang/staff/audit'
import describeDetails from '@/utils/describeDetails'
import pageOf from '@/utils/pageOf'

const ACTION_OPTIONS = Object.fromEntries(AUDIT_ACTIONS.map((action) => [action, actionNames[action]]))

const Aside = ({ children }: { children: string }): ReactNode => <Typography variant="body2" color="textSecondary">{children}</Typography>

const columnsOf = (format: Formatter): GridColDef<AuditEntry>[] => [
  { field: 'at', headerName: strings.WHEN, width: 170, valueFormatter: format.dateTime },
  { field: 'operatorName', headerName: strings.WHO, width: 180, renderCell: ({ value }) => value ?? <Aside>{strings.COMMAND_LINE}</Aside> },
  {
    field: 'action',
    headerName: strings.ACTION,
    width: 270,
    renderCell: ({ row }) => <div><b>{actionNames[row.action]}</b><Aside>{describeDetails(row.details, format)}</Aside></div>,
  },
  {
    field: 'subject',
    headerName: strings.SUBJECT,
    width: 200,
    renderCell: ({ row: { subject } }) => subject && (
      <PageLink to={pageOf(subject)}>{subject.kind === 'rental' ? search.RENTAL(Number(subject.label)) : subject.label}</PageLink>
    ),
  },
  { field: 'reason', headerName: common.REASON, flex: 1, minWidth: 200, renderCell: ({ value }) => value ?? <Aside>{strings.ERASED}</Aside> },
]

const AuditLog = (): ReactNode => {
  const { format } = useOffice()
  const [{ subjectId }, setFilters] = useFilters()
  const operators = useApi(operatorApi.list).data ?? []
  return (
    <Page title={strings.TITLE}>
      <Panel>
        <FilterBar>
          <SelectFilter name="operatorId" label={strings.WHO} options={Object.fromEntries(operators.map(({ id, name }) => [id, name]))} />
          <SelectFilter name="action" label={strings.ACTION} options={ACTION_OPTIONS} />
          <PeriodFilter />
          {subjectId && <Button onClick={() => setFilters({ subjectId: '' })}>{strings.SHOW_ALL}</Button>}
        </FilterBar>
        <ServerGrid
          label={strings.TITLE}
          endpoint={auditApi.list}
          columns={columnsOf(format)}
          getRowHeight={() => 'auto'}
          empty={<Empty icon={<HistoryOutlined />} title={strings.EMPTY} hint={strings.EMPTY_HINT} />}
        />
      </Panel>
    </Page>
  )
}

export default AuditLog
