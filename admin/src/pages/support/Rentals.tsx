import { Chip } from '@mui/material'
import type { ReactNode } from 'react'
import Page from '@/components/layout/Page'
import Panel from '@/components/layout/Panel'
import { FilterBar, PeriodFilter, SelectFilter, TextFilter } from '@/components/lists/filters'
import RentalList from '@/components/support/RentalList'
import useFilters from '@/hooks/useFilters'
import { strings } from '@/lang/support/lists'

const Rentals = (): ReactNode => {
  const [{ userId, carId }, setFilters] = useFilters()
  return (
    <Page title={strings.RENTALS}>
      <Panel sx={{ flex: 1 }}>
        <FilterBar>
          <TextFilter name="driver" label={strings.DRIVER} placeholder={strings.PHONE_OR_NAME} />
          <TextFilter name="plate" label={strings.CAR} placeholder={strings.PLATE} />
          <SelectFilter name="stage" label={strings.STATE} options={strings.STAGES} />
          <PeriodFilter />
          {userId && <Chip label={strings.ONE_DRIVER} onDelete={() => setFilters({ userId: '' })} />}
          {carId && <Chip label={strings.ONE_CAR} onDelete={() => setFilters({ carId: '' })} />}
        </FilterBar>
        <RentalList />
      </Panel>
    </Page>
  )
}

export default Rentals
