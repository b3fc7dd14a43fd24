import { INVITATION_HOURS, inviteeSchema } from '@hvilina/types'
import loadSettings from '../config/loadSettings'
import { createDb, createPool, migrate } from '../models/database'
import * as InvitationService from '../services/staff/InvitationService'
import { createLogger } from '../utils/logger'
import { createVault } from '../utils/vault'

const [email, ...name] = process.argv.slice(2)
const { data: invitee } = inviteeSchema.safeParse({ email, name: name.join(' ') })
if (!invitee) {
  console.error('Usage: npm run create-admin <email> <full name>')
  process.exit(1)
}

const { config } = loadSettings()
const db = createDb(createPool(config.databaseUrl, 1, createLogger('warn')))
try {
  await migrate(db)
  const path = await InvitationService.appointAdmin({ db, vault: createVault(config.secret) }, invitee)
  console.log(`${invitee.name} chooses a password at this link. It works once, for ${INVITATION_HOURS} hours.\n${config.publicUrl}${path}`)
} finally {
  await db.destroy()
}
