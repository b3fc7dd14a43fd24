import { writeFile } from 'node:fs/promises'
import { userInfo } from 'node:os'
import mqtt from 'mqtt'
import { newSecret } from '../../support/releaseEnvironment'
import { atTheEnd, certify, freePorts, installShipped, newFolder, run, startProgram } from './programs'

/** Mosquitto on the shipped configuration, with a login for each of the units. */
export const startMosquitto = async (units: string[]) => {
  const [folder, [carPort, backendPort], password] = [await newFolder(), await freePorts(2), newSecret()]
  const ca = await certify(folder)
  const config = await installShipped('deploy/mosquitto/mosquitto.conf', folder, {
    '/etc/hvilina/mosquitto': folder,
    'listener 8883': `user ${userInfo().username}\nlistener ${carPort} 127.0.0.1`,
    'listener 1883': `listener ${backendPort}`,
  })
  for (const [file, logins] of [[`${folder}/cars.passwd`, units], [`${folder}/backend.passwd`, ['backend']]]) {
    await writeFile(file, logins.map((login) => `${login}:${password}\n`).join(''), { mode: 0o600 })
    await run('mosquitto_passwd', ['-U', file])
  }
  await startProgram('mosquitto', ['-c', config], backendPort)

  return {
    backendUrl: `mqtt://backend:${password}@127.0.0.1:${backendPort}`,
    connectCar: async (username?: string, options = {}) => {
      const client = await mqtt.connectAsync(`mqtts://127.0.0.1:${carPort}`, { username, password, ca, reconnectPeriod: 0, ...options })
      atTheEnd(() => client.endAsync(true))
      return client.on('error', () => {})
    },
  }
}
