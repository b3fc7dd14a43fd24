import { Stack, Tab, Tabs } from '@mui/material'
import type { ReactNode } from 'react'
import { Link } from 'react-router-dom'
import Page from '@/components/layout/Page'
import InsuranceText from '@/components/pricing/InsuranceText'
import PlaceList from '@/components/pricing/PlaceList'
import PromoList from '@/components/pricing/PromoList'
import TariffBoard from '@/components/pricing/TariffBoard'
import { useOffice } from '@/context/OfficeContext'
import useFilters from '@/hooks/useFilters'
import { strings } from '@/lang/pricing/pricing'

const TABS = [['tariffs', TariffBoard], ['promos', PromoList], ['places', PlaceList], ['insurance', InsuranceText]] as const

const EveryTab = (): ReactNode => {
  const [{ tab }] = useFilters()
  const [open, Content] = TABS.find(([name]) => name === tab) ?? TABS[0]
  return (
    <>
      <Tabs value={open} variant="scrollable" aria-label={strings.TITLE} sx={{ mt: -1 }}>
        {TABS.map(([name]) => <Tab key={name} component={Link} to={`?tab=${name}`} value={name} label={strings.TABS[name]} />)}
      </Tabs>
      <Stack role="tabpanel" aria-label={strings.TABS[open]}><Content /></Stack>
    </>
  )
}

/** Everyone may read the tariffs. The rest is for those who set them. */
const Pricing = (): ReactNode => <Page title={strings.TITLE}>{useOffice().can('pricing') ? <EveryTab /> : <TariffBoard />}</Page>

export default Pricing
