import { fork } from 'node:child_process'
import { once } from 'node:events'
import { rm } from 'node:fs/promises'
import { build } from 'esbuild'

const INSTANCES = 2
/** A start fails when the database is cut in the middle of it. */
const START_TRIES = 10

/** How a cut connection shows in the log. Any other error there is a fault of the backend's own. */
const CUT_CONNECTION = /^.*(ECONN|EPIPE|connect|socket)/i

/** One file loads several times faster than the sources, and a run starts a hundred processes. */
const bundleEntry = async () => {
  const outfile = `backend/.cache/faults-${process.pid}.js`
  await build({
    entryPoints: ['test/faults/rig/backendEntry.ts'],
    outfile,
    bundle: true,
    platform: 'node',
    format: 'esm',
    external: ['bcrypt', 'pdfkit', 'sharp'],
    banner: { js: 'const require = (await import("node:module")).createRequire(import.meta.url);' },
  })
  return outfile
}

/** Two backend processes. One that dies is replaced, as a supervisor would, by a process that has its code loaded already. */
export const startBackends = async (settings, { tally, random }) => {
  const entry = await bundleEntry()
  const children = new Set()
  const serving = new Map()

  const load = async () => {
    const child = fork(entry, { execArgv: [] })
    children.add(child)
    child.on('message', ({ event, ...facts }) => child.emit(event, facts))
    child.on('fault', ({ fault }) => tally.fault(fault))
    child.on('logged', ({ message, stack }) => CUT_CONNECTION.test(stack) || tally.breach(`A backend logged "${message}": ${stack}`))
    child.on('exit', (code) => {
      children.delete(child)
      if (serving.delete(child) && !child.killed) {
        tally.breach(`A backend crashed with code ${code}`)
      }
    })
    await once(child, 'loaded')
    return child
  }

  const spares = Array.from({ length: INSTANCES }, load)
  const startOne = async (triesLeft = START_TRIES) => {
    const child = await spares.shift()
    if (spares.length === 0) {
      spares.push(load())
    }
    child.send({ ...settings, seed: String(random.between(0, 1)) })
    const [started] = await Promise.race([once(child, 'serving'), once(child, 'exit')])
    if (!started?.port && triesLeft === 1) {
      throw new Error(`A backend does not start: ${tally.breaches}`)
    }
    return started?.port ? serving.set(child, started.port) : startOne(triesLeft - 1)
  }
  await Promise.all(Array.from({ length: INSTANCES }, () => startOne()))

  const kill = (child) => child.kill('SIGKILL') && once(child, 'exit')

  return {
    /** What a load balancer would choose. */
    pickUrl: () => `http://127.0.0.1:${random.pick([...serving.values()])}`,
    killOne: async () => {
      await kill(random.pick([...serving.keys()]))
      await startOne()
    },
    /** Ends the failures of the adapters, and has each instance run its jobs. */
    calm: () => serving.forEach((_, child) => child.send('calm')),
    close: () => Promise.all([...[...children].map(kill), rm(entry)]),
  }
}
