import { formatPhone } from '@hvilina/format'
import type { ReactElement } from 'react'
import { consoleApi } from '../../console/consoleApi'
import { Card, Copyable } from './controls'
import { useReading } from './useConsole'

const SHOWN_TEXTS = 2

const SignInCard = (): ReactElement => {
  const texts = useReading(consoleApi.sms, { query: {} })?.slice(0, SHOWN_TEXTS)

  return (
    <Card title="Test drivers">
      {useReading(consoleApi.logins)?.drivers.map(({ phone, note }) => (
        <div key={phone} className="row"><span>{note}</span><Copyable text={formatPhone(phone)} /></div>
      ))}
      <h2>SMS inbox</h2>
      {texts?.length === 0 && <p>Sign-in codes arrive here. Any other mobile number signs in as a new user.</p>}
      {texts?.map(({ phone, text }, index) => (
        <blockquote key={index}>
          <small>To {formatPhone(phone)}</small>
          {text.split(/\b(\d{4,8})\b/).map((part, place) => (place === 1 ? <Copyable key={part} text={part} /> : part))}
        </blockquote>
      ))}
    </Card>
  )
}

export default SignInCard
