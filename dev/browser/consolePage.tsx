import { createRoot } from 'react-dom/client'
import ConsolePanel from './panel/ConsolePanel'
import ConsoleProvider from './panel/ConsoleProvider'

// The entry of the console's own page, which the console bundles and serves. It uses nothing of React Native.
createRoot(document.body).render(<ConsoleProvider url=""><ConsolePanel /></ConsoleProvider>)
