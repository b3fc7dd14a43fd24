import type { FixPrice, Tariff } from '@hvilina/types/driver'
import type { ReactElement } from 'react'
import { StyleSheet, useWindowDimensions, View } from 'react-native'
import Text from '@/components/ui/Text'
import Touchable from '@/components/ui/Touchable'
import { RADIUS } from '@/config/theme'
import usePassMinutes from '@/hooks/map/usePassMinutes'
import useColours from '@/hooks/useColours'
import useFormat from '@/hooks/useFormat'
import useT from '@/hooks/useT'
import { chooseTariff } from '@/stores/orderStore'

/** The least width of two tiles, at the normal size of type. */
const PAIR_WIDTH = 156

interface TileProps {
  tariff: Tariff
  fix: FixPrice | null
}

/** A tile's large line and the small one under it. */
const useLines = ({ tariff, fix }: TileProps): [string, string] => {
  const t = useT()
  const format = useFormat()
  const passMinutes = usePassMinutes(tariff.class)
  switch (tariff.kind) {
    case 'minute':
      return [format.money(tariff.driveRate), t('car.tile.parked', { rate: format.amount(tariff.parkRate) })]
    case 'daily':
      return [format.price(tariff.dailyPrice ?? 0), t('car.tile.day')]
    case 'fix':
      return [fix ? format.money(fix.price) : t('car.tile.setPin'), t('car.tile.onePrice')]
    case 'pass':
      return passMinutes > 0
        ? [t('car.minutes', { minutes: passMinutes }), t('car.tile.left')]
        : [format.price(tariff.passPrice ?? 0), t('car.minutes', { minutes: tariff.passMinutes ?? 0 })]
  }
}

const Tile = ({ checked, ...props }: TileProps & { checked: boolean }): ReactElement => {
  const t = useT()
  const { brand, brandTint, line } = useColours()
  const [large, small] = useLines(props)
  const { kind } = props.tariff
  return (
    <Touchable
      role="radio"
      aria-checked={checked}
      onPress={() => chooseTariff(kind)}
      style={[styles.tile, checked ? { borderColor: brand, backgroundColor: brandTint } : { borderColor: line }]}
    >
      <Text variant="caption">{t(`car.tariffs.${kind}`)}</Text>
      <Text variant="strong">{large}</Text>
      <Text variant="caption" style={styles.small}>{small}</Text>
    </Touchable>
  )
}

/** The tiles wrap in pairs: four in a row, or two by two on a narrow phone and with large type. */
const TariffTiles = ({ tariffs, chosen, fix }: { tariffs: Tariff[], chosen: Tariff, fix: FixPrice | null }): ReactElement => {
  const t = useT()
  const flexBasis = PAIR_WIDTH * useWindowDimensions().fontScale
  const pairs = [tariffs.slice(0, 2), tariffs.slice(2)].filter((pair) => pair.length > 0)
  return (
    <View role="radiogroup" aria-label={t('car.tariff')} style={styles.tiles}>
      {pairs.map((pair, index) => (
        <View key={index} style={[styles.pair, { flexBasis }]}>
          {pair.map((tariff) => <Tile key={tariff.id} tariff={tariff} fix={fix} checked={tariff.id === chosen.id} />)}
        </View>
      ))}
    </View>
  )
}

const styles = StyleSheet.create({
  tiles: { flexDirection: 'row', flexWrap: 'wrap', gap: 6 },
  pair: { flexDirection: 'row', flexGrow: 1, flexShrink: 1, gap: 6 },
  tile: { flex: 1, justifyContent: 'flex-start', paddingLeft: 8, paddingVertical: 8, borderWidth: 1.5, borderRadius: RADIUS.control },
  small: { fontSize: 12, letterSpacing: -0.2 },
})

export default TariffTiles
