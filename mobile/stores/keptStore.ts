import AsyncStorage from '@react-native-async-storage/async-storage'
import { create, type StoreApi, type UseBoundStore } from 'zustand'
import { createJSONStorage, persist } from 'zustand/middleware'
import { useSessionStore } from './sessionStore'

const restorers: (() => Promise<void> | void)[] = []

/** A store that survives a restart. It is filled before the first screen is drawn. */
export const createKeptStore = <State extends object>(name: string, initial: State): UseBoundStore<StoreApi<State>> => {
  const store = create<State>()(persist(() => initial, { name, storage: createJSONStorage(() => AsyncStorage), skipHydration: true }))
  restorers.push(store.persist.rehydrate)
  return store
}

/** A kept store that is emptied when its user signs out. */
export const createPersonalStore = <State extends object>(name: string, initial: State): UseBoundStore<StoreApi<State>> => {
  const store = createKeptStore(name, initial)
  useSessionStore.subscribe(({ signedIn }) => {
    if (!signedIn) {
      store.setState(initial, true)
    }
  })
  return store
}

export const restoreStores = async (): Promise<void> => {
  await Promise.all(restorers.map((restore) => restore()))
}
