import { defineConfig } from '@playwright/test'

// What goes to the app stores, checked with Expo's own tools and with neither store's SDK.
export default defineConfig({ outputDir: '../../test-results', workers: 1, timeout: 1_200_000, reporter: 'list' })
