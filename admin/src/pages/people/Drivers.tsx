import { formatPhone } from '@hvilina/format'
import { driverApi, type DriverRow } from '@hvilina/types'
import GroupsOutlined from '@mui/icons-material/GroupsOutlined'
import type { GridColDef } from '@mui/x-data-grid'
import type { ReactNode } from 'react'
import Empty from '@/components/layout/Empty'
import Page from '@/components/layout/Page'
import PageLink from '@/components/layout/PageLink'
import Panel from '@/components/layout/Panel'
import StatusChip from '@/components/layout/StatusChip'
import TermChip from '@/components/layout/TermChip'
import { FilterBar, SelectFilter, TextFilter } from '@/components/lists/filters'
import ServerGrid from '@/components/lists/ServerGrid'
import { useOffice } from '@/context/OfficeContext'
import { strings } from '@/lang/people/drivers'
import { terms } from '@/lang/terms'
import pageOf from '@/utils/pageOf'

const fileOf = ({ id }: DriverRow): string => pageOf({ kind: 'driver', id })

const Drivers = (): ReactNode => {
  const { format } = useOffice()
  const columns: GridColDef<DriverRow>[] = [
    {
      field: 'fullName',
      headerName: strings.NAME,
      flex: 2,
      minWidth: 200,
      renderCell: ({ row }) => <PageLink to={fileOf(row)}>{row.fullName ?? strings.NO_NAME}</PageLink>,
    },
    { field: 'phone', headerName: strings.PHONE, flex: 1, minWidth: 170, valueFormatter: (phone) => formatPhone(phone) },
    { field: 'status', headerName: strings.STATUS, width: 160, renderCell: ({ row }) => <TermChip term="userStatus" value={row.status} /> },
    { field: 'createdAt', headerName: strings.JOINED, width: 150, valueFormatter: (at) => format.date(at) },
    { field: 'bonusBalance', headerName: strings.BONUSES, type: 'number', width: 110, valueFormatter: (kopecks) => format.money(kopecks) },
    {
      field: 'debt',
      headerName: strings.DEBT,
      type: 'number',
      width: 120,
      renderCell: ({ row }) => row.debt > 0 && <StatusChip tone="danger" label={format.money(row.debt)} />,
    },
  ]

  return (
    <Page title={strings.DRIVERS}>
      <Panel sx={{ flex: 1 }}>
        <FilterBar>
          <TextFilter name="search" label={strings.NAME_OR_PHONE} />
          <SelectFilter name="status" label={strings.STATUS} options={terms.userStatus} />
          <SelectFilter name="debt" label={strings.DEBT} options={strings.DEBT_FILTER} />
        </FilterBar>
        <ServerGrid
          label={strings.DRIVERS}
          endpoint={driverApi.list}
          columns={columns}
          rowLink={fileOf}
          empty={<Empty icon={<GroupsOutlined />} title={strings.NO_DRIVERS} hint={strings.NO_DRIVERS_HINT} />}
        />
      </Panel>
    </Page>
  )
}

export default Drivers
