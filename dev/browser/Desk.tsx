import './desk.css'
import type { ReactElement, ReactNode } from 'react'
import { useWindowDimensions } from 'react-native'
import type { Addresses } from '../console/consoleApi'
import { SystemBanner } from './adapters/notifications'
import { CONSOLE_URL } from './config'
import ConsoleProvider from './panel/ConsoleProvider'
import DeskPanel from './panel/DeskPanel'

/** Below this the window is the phone, and the controls are on the console's own page. */
const FRAMED_FROM_PX = 800

/** Sets the app in a phone-sized frame, with the controls that a desk lacks beside it. */
const Desk = ({ addresses, children }: { addresses: Addresses, children: ReactNode }): ReactElement => {
  const framed = useWindowDimensions().width >= FRAMED_FROM_PX

  return (
    <div className="desk" data-framed={framed}>
      <link rel="stylesheet" precedence="default" href={`${CONSOLE_URL}/base.css`} />
      <div className="phone" data-testid="phone">
        {children}
        <SystemBanner />
      </div>
      {framed && <ConsoleProvider url={CONSOLE_URL}><DeskPanel addresses={addresses} /></ConsoleProvider>}
    </div>
  )
}

export default Desk
