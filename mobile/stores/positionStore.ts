import type { Point } from '@hvilina/types/driver'
import { create } from 'zustand'
import type { Position } from '@/ports'
import { Failure } from '@/utils/failure'

const FIX_TIMEOUT_MS = 10_000

const usePositionStore = create<{ point: Point | null, denied: boolean }>(() => ({ point: null, denied: false }))

/** Where the user is; null until the phone knows. */
export const usePosition = (): Point | null => usePositionStore(({ point }) => point)

export const usePositionDenied = (): boolean => usePositionStore(({ denied }) => denied)

let asked: Promise<boolean> | undefined

const moveTo = (point: Point): void => usePositionStore.setState({ point })

/** Follows the user, and resolves to the function that stops. It asks for permission once a launch. */
export const follow = async (position: Position): Promise<(() => void) | null> => {
  await (asked ??= position.requestPermission())
  const allowed = await position.hasPermission()
  usePositionStore.setState(allowed ? { denied: false } : { denied: true, point: null })
  return allowed ? position.watch(moveTo).catch(() => null) : null
}

/** A fresh fix, or a `no_position` failure: a phone with no signal may never answer. */
export const locate = (position: Position): Promise<Point> => new Promise((resolve, reject) => {
  const giveUp = (): void => reject(new Failure('no_position'))
  const timer = setTimeout(giveUp, FIX_TIMEOUT_MS)
  position.current()
    .then((point) => {
      moveTo(point)
      resolve(point)
    }, giveUp)
    .finally(() => clearTimeout(timer))
})
