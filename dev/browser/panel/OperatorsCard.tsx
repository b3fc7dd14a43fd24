import type { ReactNode } from 'react'
import { consoleApi } from '../../console/consoleApi'
import { Card, Copyable } from './controls'
import { useReading } from './useConsole'

const OperatorsCard = (): ReactNode => {
  const operators = useReading(consoleApi.logins)?.operators

  return operators && (
    <Card title="Test operators">
      {operators.emails.map((email, index) => <div key={email} className="row"><span>{index === 0 && 'Email'}</span><Copyable text={email} /></div>)}
      <div className="row"><span>Password</span><Copyable text={operators.password} /></div>
      <div className="row"><span>Authenticator code</span><Copyable key={operators.code} text={operators.code} /></div>
    </Card>
  )
}

export default OperatorsCard
