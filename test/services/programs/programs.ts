import { execFile, spawn } from 'node:child_process'
import { once } from 'node:events'
import { cp, mkdtemp, readFile, rm, writeFile } from 'node:fs/promises'
import { connect, createServer } from 'node:net'
import { tmpdir } from 'node:os'
import path from 'node:path'
import { promisify } from 'node:util'
import listen from '@hvilina/backend/utils/listen'
import { until } from '../../support/until'

export const run = promisify(execFile)

const cleanUps = []
afterAll(async () => {
  for (const cleanUp of cleanUps.toReversed()) {
    await cleanUp()
  }
})

/** Runs after the file's last test, in the reverse order of the calls. */
export const atTheEnd = (cleanUp) => cleanUps.push(cleanUp)

export const freePorts = async (count: number) => {
  const servers = Array.from({ length: count }, () => createServer())
  const ports = await Promise.all(servers.map((server) => listen(server, '127.0.0.1', 0)))
  await Promise.all(servers.map((server) => once(server.close(), 'close')))
  return ports
}

export const newFolder = async () => {
  const folder = await mkdtemp(path.join(tmpdir(), 'hvilina-services-'))
  atTheEnd(() => rm(folder, { recursive: true }))
  return folder
}

/** Copies the folder of a shipped file, with the paths, ports and logins of this run in that file. Resolves to the copy. */
export const installShipped = async (file: string, folder: string, replacements: Record<string, string>) => {
  await cp(path.dirname(file), folder, { recursive: true })
  const copy = path.join(folder, path.basename(file))
  let text = await readFile(copy, 'utf8')
  for (const [shipped, ours] of Object.entries(replacements)) {
    expect(text).toContain(shipped)
    text = text.replaceAll(shipped, ours)
  }
  await writeFile(copy, text)
  return copy
}

/** Puts a key and a certificate for 127.0.0.1 into the folder, and resolves to the certificate. */
export const certify = async (folder: string) => {
  const request = 'req -x509 -newkey rsa:2048 -nodes -keyout privkey.pem -out fullchain.pem -subj /CN=test -addext subjectAltName=IP:127.0.0.1'
  await run('openssl', request.split(' '), { cwd: folder })
  return readFile(path.join(folder, 'fullchain.pem'))
}

const answers = (port: number) => {
  const socket = connect(port, '127.0.0.1')
  return once(socket, 'connect').then(() => true, () => false).finally(() => socket.destroy())
}

/** Starts a program from PATH and waits for its port. `stop` resolves to its exit code. */
export const startProgram = async (command: string, args: string[], port: number, env = {}) => {
  const child = spawn(command, args, { env: { PATH: `${process.env.PATH}:/usr/sbin`, ...env } })
  let output = ''
  child.stdio.forEach((stream) => stream.on('data', (text) => (output += text)))
  await once(child, 'spawn')

  const exit = once(child, 'exit')
  const stop = async (signal = 'SIGKILL') => {
    child.kill(signal)
    return (await exit)[0]
  }
  atTheEnd(stop)
  await until(() => (child.exitCode === null ? answers(port) : Promise.reject(new Error(`${command} ended:\n${output}`))), 120_000)
  return { stop, output: () => output }
}
