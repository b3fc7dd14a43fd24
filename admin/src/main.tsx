import '@fontsource-variable/manrope'
import '@/config/validation'
import { StrictMode } from 'react'
import { createRoot } from 'react-dom/client'
import App from '@/App'
import { language } from '@/utils/language'

document.documentElement.lang = language
createRoot(document.getElementById('root') as HTMLElement).render(<StrictMode><App /></StrictMode>)
