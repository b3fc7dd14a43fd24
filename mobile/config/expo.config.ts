import { palettes } from '@hvilina/theme'
import { LANGUAGES } from '@hvilina/types/driver'
import type { ExpoConfig } from 'expo/config'
import permissions from '../lang/permissions'
import { version } from '../package.json'
import type { BuildSettings } from './env.config'

interface Project {
  apiUrl: string
  /** The path of mobile/assets from the Expo project. */
  assets: string
}

const { light, dark } = palettes
const { NSCameraUsageDescription, NSLocationWhenInUseUsageDescription, NSPhotoLibraryUsageDescription } = permissions.en

// Each plugin adds the permissions that are not set to false here.
const pluginsOf = ({ assets }: Project): ExpoConfig['plugins'] => [
  ['expo-camera', {
    cameraPermission: NSCameraUsageDescription,
    microphonePermission: false,
    recordAudioAndroid: false,
    barcodeScannerEnabled: false,
  }],
  ['expo-image-picker', { photosPermission: NSPhotoLibraryUsageDescription, microphonePermission: false }],
  ['expo-location', {
    locationWhenInUsePermission: NSLocationWhenInUseUsageDescription,
    locationAlwaysAndWhenInUsePermission: false,
    locationAlwaysPermission: false,
    motionUsagePermission: false,
  }],
  ['expo-secure-store', { faceIDPermission: false }],
  ['expo-localization', { supportedLocales: LANGUAGES }],
  ['expo-notifications', { icon: `${assets}/notification-icon.png`, color: light.brand }],
  ['expo-splash-screen', {
    image: `${assets}/splash.png`,
    imageWidth: 112,
    backgroundColor: light.page,
    dark: { image: `${assets}/splash.png`, backgroundColor: dark.page },
  }],
  ['react-native-maps', {
    androidGoogleMapsApiKey: process.env.GOOGLE_MAPS_ANDROID_KEY,
    iosGoogleMapsApiKey: process.env.GOOGLE_MAPS_IOS_KEY,
  }],
]

/** The native projects' settings. The variables that it reads are described in .env.example. */
const createExpoConfig = (project: Project): ExpoConfig => {
  const { APP_ID, APP_BUILD, APP_LINK_HOST, GOOGLE_MAPS_ANDROID_KEY, GOOGLE_MAPS_IOS_KEY } = process.env
  const appId = APP_ID || 'by.hvilina.app'
  const build = APP_BUILD || '1'
  const linkHosts: string[] = APP_LINK_HOST ? [APP_LINK_HOST] : []
  const adaptiveIcon = `${project.assets}/adaptive-icon.png`
  const extra: BuildSettings = {
    apiUrl: project.apiUrl.replace(/\/$/, ''),
    hasMapsKey: { android: Boolean(GOOGLE_MAPS_ANDROID_KEY), ios: Boolean(GOOGLE_MAPS_IOS_KEY) },
  }

  return {
    name: 'Hvilina',
    slug: 'hvilina',
    scheme: 'hvilina',
    version,
    platforms: ['ios', 'android'],
    orientation: 'portrait',
    userInterfaceStyle: 'automatic',
    primaryColor: light.brand,
    icon: `${project.assets}/icon.png`,
    locales: Object.fromEntries(LANGUAGES.map((language) => [language, { ios: permissions[language] }])),
    ios: {
      bundleIdentifier: appId,
      buildNumber: build,
      config: { usesNonExemptEncryption: false },
      associatedDomains: linkHosts.map((host) => `applinks:${host}`),
    },
    android: {
      package: appId,
      versionCode: Number(build),
      // Drafts hold licence details, which must not travel in a backup.
      allowBackup: false,
      adaptiveIcon: { foregroundImage: adaptiveIcon, monochromeImage: adaptiveIcon, backgroundColor: light.brand },
      blockedPermissions: ['READ_EXTERNAL_STORAGE', 'WRITE_EXTERNAL_STORAGE', 'SYSTEM_ALERT_WINDOW', 'RECEIVE_BOOT_COMPLETED']
        .map((name) => `android.permission.${name}`),
      intentFilters: linkHosts.map((host) => ({
        action: 'VIEW',
        autoVerify: true,
        category: ['BROWSABLE', 'DEFAULT'],
        data: { scheme: 'https', host, pathPrefix: '/cars/' },
      })),
    },
    plugins: pluginsOf(project),
    extra,
  }
}

export default createExpoConfig
