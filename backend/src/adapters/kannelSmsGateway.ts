import axios from 'axios'
import type { SmsGateway } from '../ports'
import type { Logger } from '../utils/logger'

const TIMEOUT_MS = 10_000
// Kannel's default alphabet has no Cyrillic.
const UCS2 = 2
// The address carries the password and the sign-in code, so it must reach nobody but Kannel, whatever HTTP_PROXY says.
const DIRECT = { maxRedirects: 0, proxy: false } as const

interface KannelSettings {
  /** The whole address of `sendsms`, as in `http://localhost:13013/cgi-bin/sendsms`. */
  url: string
  /** Of a `sendsms-user` group. */
  username: string
  password: string
  from: string
}

const kannelSmsGateway = ({ url, ...account }: KannelSettings, log: Logger): SmsGateway => ({
  send: async (to, text, validity) => {
    const params = { ...account, to, text, validity, coding: UCS2, charset: 'UTF-8' }
    const { data: verdict } = await axios.get<string>(url, { ...DIRECT, params, responseType: 'text', timeout: TIMEOUT_MS })
    if (verdict.startsWith('3:')) {
      // Sending it again would deliver it twice.
      log.warn('Kannel has no link to the carrier, and holds an SMS until it has')
    } else if (!verdict.startsWith('0:')) {
      throw new Error('Kannel did not accept the SMS')
    }
  },
})

export default kannelSmsGateway
