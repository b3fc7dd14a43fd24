import { SECOND_MS } from '@hvilina/rules'
import { radarApi } from '@hvilina/types/driver'
import { useQuery } from '@tanstack/react-query'
import { type ReactElement, useState } from 'react'
import RoundButton from '@/components/ui/RoundButton'
import useAppNavigation from '@/hooks/navigation/useAppNavigation'
import useT from '@/hooks/useT'
import { queryOf } from '@/services/queries'
import { useSignedIn } from '@/stores/sessionStore'
import RadarDialog from './RadarDialog'

const POLL_MS = 10 * SECOND_MS

const RadarButton = ({ kind }: { kind: 'floating' | 'plain' }): ReactElement => {
  const t = useT()
  const { navigate } = useAppNavigation()
  const signedIn = useSignedIn()
  const [open, setOpen] = useState(false)
  const { data: radar = null } = useQuery({
    ...queryOf(radarApi.read),
    enabled: signedIn,
    select: (reply) => reply.radar,
    refetchInterval: ({ state }) => (state.data?.radar ? POLL_MS : false),
  })
  return (
    <>
      <RoundButton
        icon="radar"
        kind={radar ? 'active' : kind}
        label={t(radar ? 'map.radar.on' : 'map.radar.title')}
        onPress={() => (signedIn ? setOpen(true) : navigate('SignIn'))}
      />
      {open && <RadarDialog radar={radar} onClose={() => setOpen(false)} />}
    </>
  )
}

export default RadarButton
