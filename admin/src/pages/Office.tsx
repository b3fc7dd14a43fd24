import { createFormatter } from '@hvilina/format'
import { type Country, type Duty, holdsDuty, type Operator, systemApi } from '@hvilina/types'
import { useQuery } from '@tanstack/react-query'
import { type ReactNode, useMemo } from 'react'
import Loaded from '@/components/layout/Loaded'
import Shell from '@/components/shell/Shell'
import { OfficeContext } from '@/context/OfficeContext'
import useApi from '@/hooks/useApi'
import routes from '@/pages/routes'
import SignIn from '@/pages/staff/SignIn'
import { SESSION_KEY } from '@/services/queryClient'
import * as SessionService from '@/services/SessionService'
import { language } from '@/utils/language'

const Desk = ({ operator, country }: { operator: Operator, country: Country }): ReactNode => {
  const office = useMemo(
    () => ({ operator, country, can: (duty: Duty) => holdsDuty(operator.role, duty), format: createFormatter(language, country) }),
    [operator, country],
  )
  return <OfficeContext value={office}><Shell routes={routes} /></OfficeContext>
}

/** Whoever has no session signs in at the address that they asked for, and so lands there. */
const Office = (): ReactNode => {
  const session = useQuery({ queryKey: [SESSION_KEY], queryFn: SessionService.findOperator })
  const settings = useApi(systemApi.settings, { staleTime: 'static', enabled: Boolean(session.data) })
  return (
    <Loaded query={session}>
      {(operator) => (operator
        ? <Loaded query={settings}>{({ country }) => <Desk operator={operator} country={country} />}</Loaded>
        : <SignIn />)}
    </Loaded>
  )
}

export default Office
