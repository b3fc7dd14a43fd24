import winston from 'winston'

export type LogLevel = 'error' | 'warn' | 'info'

/** Facts are ids and causes, never a person's data. */
export type Logger = Record<LogLevel, (message: string, facts?: Record<string, unknown>) => void>

export const withFacts = (log: Logger, shared: Record<string, unknown>): Logger => ({
  error: (message, facts) => log.error(message, { ...shared, ...facts }),
  warn: (message, facts) => log.warn(message, { ...shared, ...facts }),
  info: (message, facts) => log.info(message, { ...shared, ...facts }),
})

// Only the stack of an error is logged: its other fields can hold a request's body or a row's values.
const withStacks = winston.format((line) => Object.assign(line, { error: (line.error as Error | undefined)?.stack }))

export const createLogger = (level: LogLevel, stream: NodeJS.WritableStream = process.stdout): Logger => winston.createLogger({
  level,
  format: winston.format.combine(winston.format.timestamp(), withStacks(), winston.format.json()),
  transports: [new winston.transports.Stream({ stream })],
})
