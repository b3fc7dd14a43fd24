import { isWithin, LIMITS } from '@hvilina/rules'
import { rentalApi } from '@hvilina/types/driver'
import { useMutation } from '@tanstack/react-query'
import { useEffect, useState } from 'react'
import type { ActiveRental } from '@/models/ride/activeRental'
import { commandOf, type Intent, isMet, isSilence, type Setback, setbackOf } from '@/models/ride/intents'
import { refresh } from '@/services/queries'
import * as RentalService from '@/services/RentalService'
import { messageOf } from '@/utils/failure'

export interface CarCommands {
  /** One attempt. Nothing repeats it or holds it back for later: a late unlock opens an unattended car. */
  send: (intent: Intent) => void
  /** The intent whose command is in flight. */
  sending: Intent | null
  setback: Setback | null
  /** The car has been silent through every retry. */
  needsSupport: boolean
}

const failureOf = (error: Error): Setback => (isSilence(error) ? { cause: 'silence' } : { cause: 'failure', message: messageOf(error) })

const useCarCommands = (rental: ActiveRental): CarCommands => {
  const [silences, setSilences] = useState(0)
  const { mutate, reset, isPending, variables: intent, context: stoodAt, data, error } = useMutation({
    mutationFn: async (wanted: Intent) => setbackOf(wanted, await RentalService.command(rental, commandOf(wanted))),
    // Where the car stood: the phone's idea at the tap can be stale, so the place known after the answer counts too.
    onMutate: () => [rental.live],
    onSettled: (_setback, _error, _intent, places) => places?.push(RentalService.lastKnown()?.rental?.live ?? rental.live),
    onSuccess: () => setSilences(0),
    onError: (cause) => {
      setSilences((count) => count + Number(isSilence(cause)))
      // No answer means unknown: the car may have obeyed.
      void refresh(rentalApi.current)
    },
  })

  // A setback is history once the rental shows that the command worked after all, or the car has been driven on.
  const droveOn = stoodAt?.every((place) => !isWithin(LIMITS.gpsNoiseM, place, rental.live))
  const outdated = Boolean(!isPending && intent && (isMet(intent, rental) || droveOn))
  useEffect(() => {
    if (outdated) {
      reset()
      setSilences(0)
    }
  }, [outdated, reset])

  const setback = error ? failureOf(error) : data ?? null
  return {
    send: mutate,
    sending: isPending ? intent : null,
    setback: outdated ? null : setback,
    needsSupport: silences > LIMITS.commandRetries,
  }
}

export default useCarCommands
