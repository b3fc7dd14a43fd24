/** Keeps loaded values for a short while, by real time. Callers that come during a load share it. */
export interface Memo {
  get: <Value>(key: string, maxAgeMs: number, load: () => Promise<Value>) => Promise<Value>
  clear: () => void
}

export const createMemo = (): Memo => {
  const entries = new Map<string, { value: Promise<unknown>, startedAt: number }>()
  return {
    get: <Value>(key: string, maxAgeMs: number, load: () => Promise<Value>) => {
      const entry = entries.get(key)
      if (entry && performance.now() - entry.startedAt < maxAgeMs) {
        return entry.value as Promise<Value>
      }
      const value = load()
      entries.set(key, { value, startedAt: performance.now() })
      value.catch(() => entries.delete(key))
      return value
    },
    clear: () => entries.clear(),
  }
}
