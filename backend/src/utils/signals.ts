import { EventEmitter } from 'node:events'

export interface Signals<Value> {
  send: (key: string, value: Value) => void
  isAwaited: (key: string) => boolean
  /** Resolves to the next value sent under the key, or to null after `ms`. */
  next: (key: string, ms: number) => Promise<Value | null>
}

export const createSignals = <Value>(): Signals<Value> => {
  const emitter = new EventEmitter().setMaxListeners(0)
  return {
    send: (key, value) => emitter.emit(key, value),
    isAwaited: (key) => emitter.listenerCount(key) > 0,
    next: (key, ms) => new Promise((resolve) => {
      const finish = (value: Value | null): void => {
        clearTimeout(timer)
        emitter.off(key, finish)
        resolve(value)
      }
      const timer = setTimeout(finish, ms, null)
      emitter.on(key, finish)
    }),
  }
}
