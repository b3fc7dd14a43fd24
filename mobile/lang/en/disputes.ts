const disputes = {
  title: 'Dispute',
  about: 'What it is about',
  trip: 'Trip',
  question: 'What went wrong?',
  example: 'Tell us what happened and when',
  promise: 'We check it against the car’s own record. If we charged too much, the difference goes back the way you paid.',
  writeFirst: 'Tell us what went wrong first.',
  send: 'Send to support',
  again: 'Write to us again',
  waiting: 'Under review',
  answered: 'Answered',
  willTell: 'Support has your message. We’ll notify you when the answer is here.',
  unchanged: 'The charge stays as it was.',
  from: { you: 'You', support: 'Support' },
} as const

export default disputes
