// Only the native halves are replaced: the map, the sheet and the pickers run their own JavaScript.
import 'react-native-gesture-handler/jestSetup'
import { configure } from '@testing-library/react-native'
import { UIManager } from 'react-native'

jest.mock('@react-native-async-storage/async-storage', () => jest.requireActual('@react-native-async-storage/async-storage/jest/async-storage-mock'))
jest.mock('@react-native-community/netinfo', () => jest.requireActual('@react-native-community/netinfo/jest/netinfo-mock'))
jest.mock('react-native-safe-area-context', () => jest.requireActual('react-native-safe-area-context/jest/mock').default)
jest.mock('react-native-worklets', () => jest.requireActual('react-native-worklets/src/mock'))
jest.mock('react-native-maps/src/specs/NativeAirMapsModule', () => ({}))
jest.mock('react-native-webview/lib/NativeRNCWebViewModule', () => ({}))
jest.mock('@react-native-community/datetimepicker/src/specs/NativeModuleDatePicker', () => ({ open: jest.fn(), dismiss: jest.fn() }))
jest.mock('@react-native-community/datetimepicker/src/specs/NativeModuleTimePicker', () => ({}))
jest.mock('@react-native-community/datetimepicker/src/specs/NativeModuleMaterialDatePicker', () => ({}))
jest.mock('@react-native-community/datetimepicker/src/specs/NativeModuleMaterialTimePicker', () => ({}))
jest.mock('expo-notifications', () => ({
  AndroidImportance: {},
  setNotificationHandler: jest.fn(),
  setNotificationChannelAsync: jest.fn(),
  requestPermissionsAsync: jest.fn(),
  getPermissionsAsync: jest.fn(async () => ({ granted: true })),
  scheduleNotificationAsync: jest.fn(),
  getLastNotificationResponse: jest.fn(),
  clearLastNotificationResponse: jest.fn(),
  addNotificationResponseReceivedListener: jest.fn(() => ({ remove: jest.fn() })),
}))
jest.mock('expo-localization', () => ({ getLocales: () => [{ languageCode: 'pl' }, { languageCode: 'en' }] }))
jest.mock('expo-constants', () => ({
  ...jest.requireActual('expo-constants'),
  __esModule: true,
  default: { expoConfig: { extra: { apiUrl: 'http://127.0.0.1', hasMapsKey: { ios: true, android: true } } } },
}))

UIManager.hasViewManagerConfig = (name) => name.startsWith('AIR')

configure({ asyncUtilTimeout: 30_000 })
