import doChore from '@hvilina/backend/services/chores/doChore'
import type { ChoreRunner } from '@hvilina/backend/ports/index'

/** A worker thread needs the built backend. From source, chores run on the event loop, on copies such as a thread would get and give. */
const choresInPlace: ChoreRunner = async (order) => structuredClone(await doChore(structuredClone(order)))

export default choresInPlace
