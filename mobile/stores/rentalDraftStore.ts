import { CAR_SIDES, type ProblemKind } from '@hvilina/types/driver'
import { createPersonalStore } from './keptStore'
import { forgetPhotos } from './photoStore'

/** What a driver has entered for the inspection and for a problem report. */
interface RentalDraft {
  noNewDamage: boolean
  /** Null until the driver asks to add one. */
  damageNote: string | null
  problemKind: ProblemKind | null
  problemNote: string
}

const EMPTY: RentalDraft = { noNewDamage: false, damageNote: null, problemKind: null, problemNote: '' }

const PHOTOS = [...CAR_SIDES, 'damage', 'problem'] as const

/** Drafts and photos go by rental, so that nothing of one car is ever sent for another. */
const useDrafts = createPersonalStore<Record<string, RentalDraft | undefined>>('rentalDrafts', {})

export const photoSlotOf = (rentalId: string, photo: typeof PHOTOS[number]): string => `${rentalId}:${photo}`

export const useDraft = (rentalId: string): RentalDraft => useDrafts((drafts) => drafts[rentalId] ?? EMPTY)

export const editDraft = (rentalId: string, change: Partial<RentalDraft>): void => {
  useDrafts.setState((drafts) => ({ [rentalId]: { ...EMPTY, ...drafts[rentalId], ...change } }))
}

export const forgetDraft = (rentalId: string): void => {
  useDrafts.setState({ [rentalId]: undefined })
  forgetPhotos(PHOTOS.map((photo) => photoSlotOf(rentalId, photo)))
}
