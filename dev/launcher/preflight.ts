import { createServer } from 'node:net'
import { networkInterfaces } from 'node:os'
import listen from '@hvilina/backend/utils/listen'
import type { DevSettings } from '../settings'
import { createDatabaseIfMissing } from '../standins/database'
import StartError from '../StartError'

export type PortSetting = Extract<keyof DevSettings, `${string}PORT`>

const checkPort = async (name: PortSetting, port: number): Promise<void> => {
  const probe = createServer()
  await listen(probe, '127.0.0.1', port).catch(() => {
    throw new StartError(`Port ${port} is taken: stop what uses it, or set ${name} to another port.`)
  })
  await new Promise((resolve) => probe.close(resolve))
}

const checkDatabase = (url: string): Promise<void> => createDatabaseIfMissing(url).catch((error: NodeJS.ErrnoException) => {
  const { host } = new URL(url)
  throw new StartError('severity' in error
    ? `PostgreSQL at ${host} says "${error.message}": set DATABASE_URL to a login that may create databases.`
    : `No PostgreSQL server answers at ${host}: start one, or set DATABASE_URL to where yours is.`)
})

/** Finds what would stop the start, before anything has begun. */
export const preflight = async (settings: DevSettings, ports: PortSetting[]): Promise<void> => {
  for (const name of ports) {
    await checkPort(name, settings[name])
  }
  await checkDatabase(settings.DATABASE_URL)
}

export const findLanAddress = (): string => {
  const link = Object.values(networkInterfaces()).flat().find((candidate) => candidate?.family === 'IPv4' && !candidate.internal)
  if (!link) {
    throw new StartError('This machine is on no network: join the one that the phone is on.')
  }
  return link.address
}
