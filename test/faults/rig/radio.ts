const FAULT_CHANCE = 0.12
const MISHAPS = ['late', 'doubled', 'reordered', 'lost']

/** One car's way of sending replies, or reports, over a bad network. */
export const createRadio = (subject: 'reply' | 'report', publish, { random, tally }) => {
  const late = []
  const overtaken = []
  const deliver = (message) => [message, ...overtaken.splice(0)].forEach(publish)
  const mishaps = {
    // Just after the server has given up, or minutes later.
    late: (message) => (random.chance(0.5) ? setTimeout(publish, random.between(800, 1800), message) : late.push(message)),
    doubled: (message) => [message, message].forEach(deliver),
    reordered: (message) => overtaken.push(message),
    lost: () => {},
  }

  return {
    send: (message) => {
      if (tally.isDone() || !random.chance(FAULT_CHANCE)) {
        return deliver(message)
      }
      const mishap = random.pick(MISHAPS)
      tally.fault(`car ${subject} ${mishap}`)
      return mishaps[mishap](message)
    },
    deliverLate: () => late.splice(0).forEach(publish),
  }
}
