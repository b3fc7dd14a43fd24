export const CONSOLE_URL = process.env.EXPO_PUBLIC_CONSOLE_URL ?? ''
