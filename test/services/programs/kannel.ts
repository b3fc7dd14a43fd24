import { readFile } from 'node:fs/promises'
import listen from '@hvilina/backend/utils/listen'
import smpp from 'smpp'
import { newSecret } from '../../support/releaseEnvironment'
import { until } from '../../support/until'
import { atTheEnd, freePorts, installShipped, newFolder, startProgram } from './programs'

/** A carrier that takes every message, and keeps each part. */
const startCarrier = async () => {
  const carrier = { parts: [], bound: false }
  const server = smpp.createServer((session) => session.on('error', () => {}).on('pdu', (pdu) => {
    if (pdu.command === 'submit_sm') {
      carrier.parts.push({ from: pdu.source_addr, to: pdu.destination_addr, text: pdu.short_message.message, until: pdu.validity_period })
    }
    session.send(pdu.response())
    carrier.bound = true
  }))
  atTheEnd(() => server.close())
  return Object.assign(carrier, { port: await listen(server, '127.0.0.1', 0) })
}

/** Kannel on the shipped configuration. */
export const startKannel = async () => {
  const [folder, [adminPort, boxPort, sendPort], password] = [await newFolder(), await freePorts(3), newSecret()]
  const carrier = await startCarrier()
  const config = await installShipped('deploy/kannel/kannel.conf', folder, {
    '/var/log/kannel': folder,
    'port = 13000': `port = ${adminPort}`,
    'port = 13001': `port = ${boxPort}`,
    'port = 13013': `port = ${sendPort}`,
    'port = 2775': `port = ${carrier.port}`,
    '<the carrier\'s SMPP host>': '127.0.0.1',
    '<your login there>': 'hvilina',
    '<its password>': 'carrier',
    '<KANNEL_PASSWORD>': password,
  })
  await startProgram('bearerbox', [config], boxPort)
  await startProgram('smsbox', [config], sendPort)
  await until(() => carrier.bound)

  return {
    url: `http://127.0.0.1:${sendPort}/cgi-bin/sendsms`,
    password,
    parts: carrier.parts,
    readLogs: async () => (await Promise.all(['bearerbox', 'smsbox'].map((box) => readFile(`${folder}/${box}.log`, 'utf8')))).join(''),
  }
}
