import { bonusApi, type BonusEntry } from '@hvilina/types/driver'
import type { ReactElement } from 'react'
import { StyleSheet, View } from 'react-native'
import BalanceCard from '@/components/billing/bonuses/BalanceCard'
import BonusRow from '@/components/billing/bonuses/BonusRow'
import LoyaltyCard from '@/components/billing/bonuses/LoyaltyCard'
import PromoForm from '@/components/billing/bonuses/PromoForm'
import EmptyState from '@/components/layout/EmptyState'
import PagedList from '@/components/layout/PagedList'
import Screen from '@/components/layout/Screen'
import Text from '@/components/ui/Text'
import usePages from '@/hooks/usePages'
import useT from '@/hooks/useT'

const BonusesScreen = (): ReactElement => {
  const t = useT()
  const query = usePages(bonusApi.list)
  const latest = query.data?.[0]
  const header = latest && (
    <View style={styles.header}>
      <BalanceCard balance={latest.balance} />
      <PromoForm />
      <LoyaltyCard trips={latest.loyaltyTrips} />
      {latest.items.length > 0 && <Text variant="heading" role="heading">{t('billing.bonuses.history')}</Text>}
    </View>
  )
  return (
    <Screen title={t('menu.bonuses')} shows={[query]} scroll={false}>
      <PagedList<BonusEntry>
        query={query}
        header={header}
        empty={<EmptyState icon="gift-outline" title={t('billing.bonuses.none')} text={t('billing.bonuses.noneText')} />}
        renderItem={(entry) => <BonusRow entry={entry} />}
      />
    </Screen>
  )
}

const styles = StyleSheet.create({
  header: { gap: 12 },
})

export default BonusesScreen
