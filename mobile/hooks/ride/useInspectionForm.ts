import { CAR_SIDES, type Inspection } from '@hvilina/types/driver'
import useT from '@/hooks/useT'
import { useKeptPhoto } from '@/stores/photoStore'
import { photoSlotOf, useDraft } from '@/stores/rentalDraftStore'

interface InspectionForm {
  inspection: Inspection
  /** What keeps it from being sent. */
  obstacle: string | null
}

const useInspectionForm = (rentalId: string): InspectionForm => {
  const t = useT()
  const { noNewDamage, damageNote } = useDraft(rentalId)
  const photos = {
    front: useKeptPhoto(photoSlotOf(rentalId, 'front')),
    rear: useKeptPhoto(photoSlotOf(rentalId, 'rear')),
    left: useKeptPhoto(photoSlotOf(rentalId, 'left')),
    right: useKeptPhoto(photoSlotOf(rentalId, 'right')),
    damage: useKeptPhoto(photoSlotOf(rentalId, 'damage')),
  }
  const inspection = {
    photoIds: CAR_SIDES.flatMap((side) => photos[side]?.id ?? []),
    noNewDamage,
    damageNote: damageNote?.trim() || null,
    damagePhotoId: photos.damage?.id,
  }

  const obstacle = (): string | null => {
    const [next, ...others] = CAR_SIDES.filter((side) => !photos[side])
    if (others.length > 0) {
      return t('ride.inspection.photosLeft', { count: others.length + 1 })
    }
    if (next) {
      return t('ride.inspection.lastPhoto', { side: t(`ride.inspection.${next}.name`) })
    }
    if (Object.values(photos).some((photo) => photo?.id === null)) {
      return t('ride.photoUnsent')
    }
    return noNewDamage || inspection.damageNote || inspection.damagePhotoId ? null : t('ride.inspection.undecided')
  }

  return { inspection, obstacle: obstacle() }
}

export default useInspectionForm
