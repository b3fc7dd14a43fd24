export interface Signals<Question, Answer> {
  send: (key: string, answer: Answer) => void
  /** What someone who waits under the key has asked. */
  questionOf: (key: string) => Question | undefined
  /** Resolves to the next answer sent under the key, or to null after `ms`. */
  next: (key: string, question: Question, ms: number) => Promise<Answer | null>
}

export const createSignals = <Question, Answer>(): Signals<Question, Answer> => {
  const waiting = new Map<string, { question: Question, waiters: Set<(answer: Answer) => void> }>()
  return {
    send: (key, answer) => waiting.get(key)?.waiters.forEach((wake) => wake(answer)),
    questionOf: (key) => waiting.get(key)?.question,
    next: (key, question, ms) => new Promise((resolve) => {
      const waiters = waiting.get(key)?.waiters ?? new Set()
      const finish = (answer: Answer | null): void => {
        clearTimeout(timer)
        waiters.delete(finish)
        if (waiters.size === 0) {
          waiting.delete(key)
        }
        resolve(answer)
      }
      const timer = setTimeout(finish, ms, null)
      waiting.set(key, { question, waiters: waiters.add(finish) })
    }),
  }
}
