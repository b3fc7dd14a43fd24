/** A push service that delivers what a test tells it to, while the app is registered. */
export const createScriptedPush = () => {
  const handlers = new Set<(notice) => void>()
  const push = {
    registered: false,
    register: async () => {
      push.registered = true
    },
    onMessage: (handler) => {
      handlers.add(handler)
      return () => handlers.delete(handler)
    },
    unregister: async () => {
      push.registered = false
    },
    emit: (notice) => {
      if (push.registered) {
        handlers.forEach((handler) => handler(notice))
      }
    },
  }
  return push
}
