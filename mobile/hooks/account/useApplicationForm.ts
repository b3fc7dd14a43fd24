import { wallTime } from '@hvilina/format'
import { applicationFaults, LIMITS } from '@hvilina/rules'
import type { Application, PersonalDetails, User } from '@hvilina/types/driver'
import { useState } from 'react'
import useSettings from '@/hooks/useSettings'
import useT from '@/hooks/useT'
import { serverNow } from '@/services/serverClock'
import { DOCUMENT_SLOTS, useApplicationDraft } from '@/stores/applicationDraftStore'
import { useKeptPhoto } from '@/stores/photoStore'

const FIELDS = ['fullName', 'birthDate', 'licenceNumber', 'licenceIssued'] as const

interface FormField {
  label: string
  value: string
  error: string | null
  onChangeText: (value: string) => void
  onBlur: () => void
}

export interface ApplicationForm {
  /** In the capital, by the server's clock. */
  today: string
  field: (name: keyof PersonalDetails) => FormField
  application: Application
  /** What keeps it from being sent. */
  obstacle: string | null
}

/** Starts from the details that the user sent last. A field shows its error once they have left it. */
const useApplicationForm = (user: User | undefined): ApplicationForm => {
  const t = useT()
  const today = wallTime(serverNow(), useSettings().country.timeZone).date
  const draft = useApplicationDraft()
  const photos = { licence: useKeptPhoto('licence'), selfie: useKeptPhoto('selfie') }
  const [typingIn, setTypingIn] = useState<keyof PersonalDetails | null>(null)

  const details = Object.fromEntries(FIELDS.map((name) => [name, draft[name] ?? user?.[name] ?? ''])) as PersonalDetails
  const faults = applicationFaults(details, today)

  const field: ApplicationForm['field'] = (name) => ({
    label: t(`account.fields.${name}`),
    value: details[name],
    error: faults[name] && details[name] && typingIn !== name ? t(`account.faults.${faults[name]}`, LIMITS) : null,
    onChangeText: (value) => {
      setTypingIn(name)
      useApplicationDraft.setState({ [name]: value })
    },
    onBlur: () => setTypingIn(null),
  })

  const obstacle = (): string | null => {
    const wrong = FIELDS.find((name) => field(name).error)
    const missing = FIELDS.find((name) => faults[name]) ?? DOCUMENT_SLOTS.find((slot) => !photos[slot])
    if (wrong) {
      return t('account.registration.wrong', { field: t(`account.fields.${wrong}`).toLowerCase() })
    }
    if (missing) {
      return t('account.registration.missing', { field: t(`account.fields.${missing}`).toLowerCase() })
    }
    return DOCUMENT_SLOTS.every((slot) => photos[slot]?.id) ? null : t('account.registration.photosUnsent')
  }

  const application = { ...details, licencePhotoId: photos.licence?.id ?? '', selfiePhotoId: photos.selfie?.id ?? '' }
  return { today, field, application, obstacle: obstacle() }
}

export default useApplicationForm
