import { allows } from '@hvilina/rules'
import { officeRentalApi, type RentalState, type RentalStory } from '@hvilina/types'
import { Button, Stack } from '@mui/material'
import { type ReactNode, useState } from 'react'
import EndDialog from './EndDialog'
import DialogButton from '@/components/forms/DialogButton'
import ReasonDialog from '@/components/forms/ReasonDialog'
import { strings } from '@/lang/support/actions'
import { strings as timeline } from '@/lang/support/timeline'
import { call, Refusal } from '@/services/apiClient'

interface Action {
  offered: (state: RentalState) => boolean
  send: (id: string, reason: string) => Promise<unknown>
}

const carCommand = (command: 'lock' | 'unlock'): Action => ({
  offered: (state) => allows(state, command),
  send: async (id, reason) => {
    const verdict = await call(officeRentalApi.command, { params: { id }, body: { command, reason, requestId: crypto.randomUUID() } })
    if (verdict.reason) {
      throw new Refusal(timeline.REFUSALS[verdict.reason])
    }
  },
})

/** The actions that ask for nothing but a reason. */
const ACTIONS = {
  unlock: carCommand('unlock'),
  lock: carCommand('lock'),
  waiveArrival: {
    offered: (state) => allows(state, 'arrive') && state !== 'inspecting',
    send: (id, reason) => call(officeRentalApi.waiveArrival, { params: { id }, body: { reason } }),
  },
  cancel: {
    offered: (state) => allows(state, 'cancel'),
    send: (id, reason) => call(officeRentalApi.cancel, { params: { id }, body: { reason } }),
  },
} satisfies Record<string, Action>

type ActionName = keyof typeof ACTIONS

/** What support can do to a rental that is under way. */
const LiveActions = ({ story }: { story: RentalStory }): ReactNode => {
  const { id, state } = story.rental
  const [chosen, choose] = useState<ActionName | null>(null)
  const offered = (Object.keys(ACTIONS) as ActionName[]).filter((name) => ACTIONS[name].offered(state))
  return (
    <Stack direction="row" flexWrap="wrap" gap={1}>
      {offered.map((name) => (
        <Button key={name} variant="outlined" aria-haspopup="dialog" onClick={() => choose(name)}>{strings.SIMPLE[name].confirm}</Button>
      ))}
      {allows(state, 'end') && (
        <DialogButton variant="contained" dialog={(close) => <EndDialog story={story} onClose={close} />}>{strings.END}</DialogButton>
      )}
      {chosen && (
        <ReasonDialog
          {...strings.SIMPLE[chosen]}
          schema={officeRentalApi.cancel.body}
          onSubmit={({ reason }) => ACTIONS[chosen].send(id, reason)}
          onClose={() => choose(null)}
        />
      )}
    </Stack>
  )
}

export default LiveActions
