import { createPersonalStore } from './keptStore'

/** What the driver has written and not yet sent, by rental. */
const useDisputeDrafts = createPersonalStore<Partial<Record<string, string>>>('dispute-drafts', {})

export default useDisputeDrafts
