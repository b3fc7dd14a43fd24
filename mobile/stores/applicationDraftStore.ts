import type { PersonalDetails } from '@hvilina/types/driver'
import { createPersonalStore } from './keptStore'
import { forgetPhotos } from './photoStore'

export const DOCUMENT_SLOTS = ['licence', 'selfie'] as const

/** The fields of the registration form that were changed and not yet sent. */
export const useApplicationDraft = createPersonalStore<Partial<PersonalDetails>>('application', {})

export const forgetApplicationDraft = (): void => {
  useApplicationDraft.setState({}, true)
  forgetPhotos(DOCUMENT_SLOTS)
}
