import type { Request } from 'express'
import ipaddr from 'ipaddr.js'

/** The caller's address, as rate limits count it. One subscriber has a whole IPv6 /64, so that is one address. */
const addressOf = ({ ip = '' }: Request): string => {
  if (!ipaddr.isValid(ip)) {
    return 'unknown'
  }
  return ipaddr.process(ip).toByteArray().slice(0, 8).join('.')
}

export default addressOf
