import { type ReactElement, useState } from 'react'
import CodeStep from '@/components/signIn/CodeStep'
import PhoneStep from '@/components/signIn/PhoneStep'

const SignInScreen = (): ReactElement => {
  const [typed, setTyped] = useState('')
  const [sentTo, setSentTo] = useState<string | null>(null)
  return sentTo
    ? <CodeStep phone={sentTo} onBack={() => setSentTo(null)} />
    : <PhoneStep typed={typed} onType={setTyped} onSent={setSentTo} />
}

export default SignInScreen
