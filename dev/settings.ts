import path from 'node:path'
import { fileURLToPath } from 'node:url'
import { z } from 'zod'
import StartError from './StartError'

export const ROOT = path.resolve(fileURLToPath(import.meta.url), '../..')

const port = (fallback: number): z.ZodType<number> => z.coerce.number().int().min(0).max(65_535).default(fallback)

const settingsSchema = z.object({
  DATABASE_URL: z.url({ protocol: /^postgres(ql)?$/ }).default('postgres://postgres:postgres@localhost:5432/hvilina_dev'),
  PORT: port(4000),
  DEV_CONSOLE_PORT: port(4001),
  DEV_APP_PORT: port(8081),
  DEV_OFFICE_PORT: port(3001),
  DEV_SEED: z.enum(['full', 'minimal']).default('full'),
  DEV_LAN_ADDRESS: z.ipv4().optional(),
  CITY_DIR: z.string().optional(),
})

export type DevSettings = z.infer<typeof settingsSchema>

/** An empty variable counts as unset. */
export const readSettings = (environment: NodeJS.ProcessEnv): DevSettings => {
  const { data, error } = settingsSchema.safeParse(Object.fromEntries(Object.entries(environment).filter(([, value]) => value)))
  if (error) {
    const faults = error.issues.map((issue) => `${issue.path.join()} (${issue.message})`)
    throw new StartError(`Mend or unset ${faults.join(' and ')} in the environment or in .env.`)
  }
  return data
}
