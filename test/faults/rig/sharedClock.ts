import { readFileSync, renameSync, writeFileSync } from 'node:fs'

/** Real time plus an offset. The offset stands in a file, so that every process sees a jump at the same instant. */
export const sharedClock = (file: string) => {
  const offsetMs = () => Number(readFileSync(file, { encoding: 'utf8', flag: 'a+' }))
  const nowMs = () => Date.now() + offsetMs()
  return {
    nowMs,
    now: () => new Date(nowMs()),
    advance: (ms: number) => {
      writeFileSync(`${file}.next`, String(offsetMs() + Math.round(ms)))
      renameSync(`${file}.next`, file)
    },
  }
}
