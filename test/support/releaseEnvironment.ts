import { randomBytes } from 'node:crypto'
import { readFileSync } from 'node:fs'
import { parse } from 'dotenv'

export const newSecret = () => randomBytes(32).toString('hex')

/** backend/.env.example, with its blanks filled in. */
export const releaseEnvironment = () => ({
  ...parse(readFileSync('backend/.env.example')),
  PUBLIC_URL: 'https://hvilina.example',
  DATABASE_URL: 'postgres://localhost/hvilina',
  SECRET: newSecret(),
  MQTT_URL: 'mqtt://localhost',
  KANNEL_PASSWORD: newSecret(),
  PAYMENTS_URL: 'http://localhost',
  PAYMENTS_KEY: newSecret(),
  SUPPORT_PHONE: '+375 (17) 000-00-00',
  SELLER_NAME: 'A made-up seller',
  SELLER_TAX_ID: '000000000',
  SELLER_ADDRESS: '1 Made-up Street, Minsk',
  SELLER_EMAIL: 'hello@hvilina.example',
})
