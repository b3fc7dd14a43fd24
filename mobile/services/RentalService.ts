import { isActive } from '@hvilina/rules'
import { type CommandName, type Rental, rentalApi, type ReplyOf, type Verdict } from '@hvilina/types/driver'
import { queryOptions } from '@tanstack/react-query'
import { randomUUID } from 'expo-crypto'
import { call } from './apiClient'
import { KEPT_OFFLINE } from './offlineCache'
import { queryClient, queryOf, refresh } from './queries'

/** Smaller changes of the clock's offset are the network's jitter, and would make a timer stutter. */
const JITTER_MS = 500

type Answer = ReplyOf<typeof rentalApi.current>

interface Current extends Answer {
  /** How far the server's clock is ahead of the phone's. Kept with the rental, it also serves after a restart with no network. */
  clockOffsetMs: number
}

const queryKey = [rentalApi.current.path]

export const lastKnown = (): Current | undefined => queryClient.getQueryData(queryKey)

const withClockOffset = (answer: Answer): Current => {
  const known = lastKnown()?.clockOffsetMs ?? 0
  const measured = Date.parse(answer.serverTime) - Date.now()
  return { ...answer, clockOffsetMs: Math.abs(measured - known) > JITTER_MS ? measured : known }
}

export const currentQuery = queryOptions({ ...KEPT_OFFLINE, queryKey, queryFn: async () => withClockOffset(await call(rentalApi.current)) })

/** Shows every screen what an action made of the current rental. An older answer never replaces a newer one. */
export const remember = async (rental: Rental): Promise<void> => {
  const { id, state, serverTime } = rental
  // A poll that left before the action would bring the old state back.
  await queryClient.cancelQueries({ queryKey })
  const known = lastKnown()
  // Nothing is known once the driver has signed out, and then nothing may be kept.
  if (!known || known.serverTime > serverTime) {
    return refresh(rentalApi.current)
  }
  if (!isActive(state)) {
    queryClient.setQueryData(queryOf(rentalApi.read, { params: { id } }).queryKey, rental)
  }
  queryClient.setQueryData(queryKey, withClockOffset({ rental: isActive(state) ? rental : null, serverTime }))
}

/** Sees an action through. After a failure it reads the rental again, and fails only if the action really did not take effect. */
export const settle = async (action: Promise<Rental>, tookEffect: (current: Rental | null) => boolean): Promise<void> => {
  try {
    await remember(await action)
  } catch (error) {
    await refresh(rentalApi.current)
    if (!tookEffect(lastKnown()?.rental ?? null)) {
      throw error
    }
  }
}

/** One attempt at a command, under a request id of its own. */
export const command = async ({ id, carId }: Pick<Rental, 'id' | 'carId'>, name: CommandName): Promise<Verdict> => {
  const body = { carId, command: name, rentalId: id, requestId: randomUUID() }
  const { rental, ...verdict } = await call(rentalApi.command, { params: { id }, body })
  await remember(rental)
  return verdict
}
