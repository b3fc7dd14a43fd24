import type { Duty } from '@hvilina/types'
import ErrorOutline from '@mui/icons-material/ErrorOutline'
import LockOutlined from '@mui/icons-material/LockOutlined'
import SearchOffOutlined from '@mui/icons-material/SearchOffOutlined'
import { Button } from '@mui/material'
import type { ReactNode } from 'react'
import Empty from '@/components/layout/Empty'
import Page from '@/components/layout/Page'
import { useOffice } from '@/context/OfficeContext'
import { strings } from '@/lang/shell'

export const NoSuchPage = (): ReactNode => (
  <Page title={strings.NO_SUCH_PAGE}><Empty icon={<SearchOffOutlined />} title={strings.NO_SUCH_PAGE_HINT} /></Page>
)

export const OnDuty = ({ duty, children }: { duty: Duty, children: ReactNode }): ReactNode =>
  (useOffice().can(duty) ? children : <Page title={strings.OFF_DUTY}><Empty icon={<LockOutlined />} title={strings.OFF_DUTY_HINT} /></Page>)

export const Crashed = (): ReactNode => (
  <Empty icon={<ErrorOutline />} tone="danger" title={strings.CRASHED} hint={strings.CRASHED_HINT}>
    <Button variant="contained" onClick={() => location.reload()}>{strings.RELOAD}</Button>
  </Empty>
)
