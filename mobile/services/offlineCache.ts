import AsyncStorage from '@react-native-async-storage/async-storage'
import type { Query, QueryKey } from '@tanstack/react-query'
import { isPersonal, queryClient } from './queries'

/** Spread into a query's options to have its last answer at the next launch, before the network speaks. */
export const KEPT_OFFLINE = { meta: { kept: true } } as const

const PREFIX = 'query:'

const saved = new WeakMap<Query, unknown>()

const queryKeyOf = (storageKey: string): QueryKey => JSON.parse(storageKey.slice(PREFIX.length))

const storageKeys = async (): Promise<string[]> => (await AsyncStorage.getAllKeys()).filter((key) => key.startsWith(PREFIX))

queryClient.getQueryCache().subscribe(({ query }) => {
  const { data, dataUpdatedAt } = query.state
  if (query.meta?.kept && dataUpdatedAt > 0 && saved.get(query) !== data) {
    saved.set(query, data)
    // A full disk costs only the copy for the next launch.
    AsyncStorage.setItem(PREFIX + query.queryHash, JSON.stringify(data)).catch(() => undefined)
  }
})

/** A restored answer has a `dataUpdatedAt` of 0, and so is stale from the start. */
export const restoreQueries = async (): Promise<void> => {
  for (const [key, json] of await AsyncStorage.multiGet(await storageKeys())) {
    queryClient.setQueryData(queryKeyOf(key), JSON.parse(String(json)), { updatedAt: 0 })
  }
}

export const forgetPersonalQueries = async (): Promise<void> => {
  for (const query of queryClient.getQueryCache().findAll({ predicate: ({ queryKey }) => isPersonal(queryKey) })) {
    query.reset()
  }
  const personal = (await storageKeys()).filter((key) => isPersonal(queryKeyOf(key)))
  await Promise.all(personal.map((key) => AsyncStorage.removeItem(key)))
}
