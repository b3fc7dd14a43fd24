import { officePhotoApi, type ReviewedApplication } from '@hvilina/types'
import { strings } from '@/lang/people/applicants'
import { urlOf } from '@/services/apiClient'

const documentsOf = ({ photoIds }: ReviewedApplication): { src: string, alt: string }[] =>
  [{ id: photoIds.licence, alt: strings.LICENCE_PHOTO }, { id: photoIds.selfie, alt: strings.SELFIE }]
    .flatMap(({ id, alt }) => (id ? { src: urlOf(officePhotoApi.download, { params: { id } }), alt } : []))

export default documentsOf
