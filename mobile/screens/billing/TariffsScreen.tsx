import { CAR_CLASSES, type CarClass, TARIFF_KINDS, type TariffKind } from '@hvilina/types/driver'
import type { StaticScreenProps } from '@react-navigation/native'
import { type ReactElement, useState } from 'react'
import BuyPassButton from '@/components/billing/tariffs/BuyPassButton'
import Included from '@/components/billing/tariffs/Included'
import { ActivePasses, PastPasses } from '@/components/billing/tariffs/OwnPasses'
import TariffCard from '@/components/billing/tariffs/TariffCard'
import EmptyState from '@/components/layout/EmptyState'
import QueryView from '@/components/layout/QueryView'
import Screen from '@/components/layout/Screen'
import Chip from '@/components/ui/Chip'
import Row from '@/components/ui/Row'
import useAppNavigation from '@/hooks/navigation/useAppNavigation'
import usePasses from '@/hooks/usePasses'
import useT from '@/hooks/useT'
import useTariffs from '@/hooks/useTariffs'

const PASS_FIRST: readonly TariffKind[] = [...new Set(['pass', ...TARIFF_KINDS] as const)]

/** A car's sheet opens it with that car's class, to buy a Pass: the Pass then comes first, and buying one leads back. */
const TariffsScreen = ({ route: { params } }: StaticScreenProps<{ carClass: CarClass } | undefined>): ReactElement => {
  const t = useT()
  const { goBack } = useAppNavigation()
  const query = useTariffs()
  const passes = usePasses()
  const [carClass, setCarClass] = useState(params?.carClass ?? 'economy')
  const ofClass = query.data?.filter((tariff) => tariff.class === carClass) ?? []
  const tariffs = (params ? PASS_FIRST : TARIFF_KINDS).flatMap((kind) => ofClass.filter((tariff) => tariff.kind === kind))
  return (
    <Screen title={t('menu.tariffs')} shows={[query, passes]}>
      <QueryView query={query}>
        {() => (
          <>
            <ActivePasses />
            <Row wrap role="radiogroup" aria-label={t('billing.tariffs.class')}>
              {CAR_CLASSES.map((name) => (
                <Chip key={name} role="radio" label={t(`car.classes.${name}`)} checked={name === carClass} onPress={() => setCarClass(name)} />
              ))}
            </Row>
            {tariffs.length === 0 && <EmptyState icon="tag-outline" title={t('billing.tariffs.none')} text={t('billing.tariffs.noneText')} />}
            {tariffs.map((tariff) => (
              <TariffCard key={tariff.kind} tariff={tariff}>
                {tariff.kind === 'pass' && <BuyPassButton tariff={tariff} onBought={params && goBack} />}
              </TariffCard>
            ))}
            <Included />
            <PastPasses />
          </>
        )}
      </QueryView>
    </Screen>
  )
}

export default TariffsScreen
