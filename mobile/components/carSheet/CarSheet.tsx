import BottomSheet, { type BottomSheetBackgroundProps, BottomSheetView, useBottomSheetTimingConfigs } from '@gorhom/bottom-sheet'
import { type ReactElement, useCallback, useEffect } from 'react'
import { StyleSheet, View } from 'react-native'
import { useSafeAreaInsets } from 'react-native-safe-area-context'
import Loading from '@/components/layout/Loading'
import MapBar, { useMapBarHeight } from '@/components/layout/MapBar'
import Panel from '@/components/layout/Panel'
import RoundButton from '@/components/ui/RoundButton'
import { RADIUS } from '@/config/theme'
import type { ChosenCar } from '@/hooks/map/useChosenCar'
import type { Fleet } from '@/hooks/map/useFleet'
import useAndroidBack from '@/hooks/navigation/useAndroidBack'
import useAppNavigation from '@/hooks/navigation/useAppNavigation'
import useColours from '@/hooks/useColours'
import useT from '@/hooks/useT'
import { coverMap } from '@/stores/mapStore'
import { clearOrder } from '@/stores/orderStore'
import CarPages from './CarPages'
import TakenPage from './TakenPage'

const HANDLE_HEIGHT = 24

/** What stays free of the map under its bar, however tall the sheet is. */
const LEAST_MAP = 8

/** The library's own rise on Android. The spring that it has elsewhere takes longer to rest, and the map waits for that. */
const RISE = { duration: 250 }

const Background = ({ style }: BottomSheetBackgroundProps): ReactElement => <Panel style={style} />

const Handle = (): ReactElement => (
  <View style={styles.handle}><View style={[styles.grip, { backgroundColor: useColours().outline }]} /></View>
)

interface CarSheetProps {
  chosen: ChosenCar
  fleet: Fleet
  screenHeight: number
  /** Told when the sheet has risen, and when it has gone. */
  onUp: (up: boolean) => void
}

/** Opens at the height of its content, so nothing in it needs a drag. */
const CarSheet = ({ chosen: { car, gone }, fleet, screenHeight, onUp }: CarSheetProps): ReactElement => {
  const t = useT()
  const navigation = useAppNavigation()
  const { bottom } = useSafeAreaInsets()
  const maxHeight = screenHeight - useMapBarHeight() - LEAST_MAP - HANDLE_HEIGHT
  const rise = useBottomSheetTimingConfigs(RISE)
  const close = useCallback(() => navigation.setParams({ carId: undefined }), [navigation])
  useAndroidBack(close)
  useEffect(() => () => {
    clearOrder()
    onUp(false)
  }, [onUp])

  const unknown = gone ? <TakenPage fleet={fleet} /> : <Loading />
  return (
    <>
      <MapBar start={<RoundButton icon="close" label={t('common.close')} onPress={close} />} />
      <BottomSheet
        animationConfigs={rise}
        enablePanDownToClose
        enableContentPanningGesture={false}
        // Left accessible, the sheet would be a single element to a screen reader, with its buttons out of reach.
        accessible={false}
        accessibilityRole={null}
        accessibilityLabel={null}
        backgroundComponent={Background}
        handleComponent={Handle}
        onChange={(index) => onUp(index >= 0)}
        onClose={close}
      >
        <BottomSheetView onLayout={({ nativeEvent }) => coverMap(nativeEvent.layout.height && nativeEvent.layout.height + HANDLE_HEIGHT)}>
          <View role="dialog" aria-label={t('car.sheet')} style={{ maxHeight, paddingBottom: bottom }}>
            {car ? <CarPages key={car.id} car={car} gone={gone} fleet={fleet} /> : unknown}
          </View>
        </BottomSheetView>
      </BottomSheet>
    </>
  )
}

const styles = StyleSheet.create({
  handle: { height: HANDLE_HEIGHT, alignItems: 'center', paddingTop: 9 },
  grip: { width: 36, height: 4, borderRadius: RADIUS.round, opacity: 0.5 },
})

export default CarSheet
