import type { Language } from '@hvilina/types/driver'

const en = {
  NSCameraUsageDescription: 'Hvilina uses the camera for your selfie at registration and for photos of the car before a trip.',
  NSLocationWhenInUseUsageDescription: 'Hvilina uses your location to show the nearest cars and to check that you are at yours.',
  NSPhotoLibraryUsageDescription: 'Hvilina lets you choose a photo of your driving licence.',
}

/** What iOS says when it asks for a permission. */
const permissions: Record<Language, typeof en> = {
  en,
  ru: {
    NSCameraUsageDescription: 'Камера нужна для селфи при регистрации и для фото машины перед поездкой.',
    NSLocationWhenInUseUsageDescription: 'Геопозиция нужна, чтобы показать ближайшие машины и проверить, что вы рядом со своей.',
    NSPhotoLibraryUsageDescription: 'Доступ к фото нужен, чтобы выбрать снимок водительского удостоверения.',
  },
  be: {
    NSCameraUsageDescription: 'Камера патрэбна для сэлфі пры рэгістрацыі і для фота машыны перад паездкай.',
    NSLocationWhenInUseUsageDescription: 'Геапазіцыя патрэбна, каб паказаць найбліжэйшыя машыны і праверыць, што вы побач са сваёй.',
    NSPhotoLibraryUsageDescription: 'Доступ да фота патрэбны, каб выбраць здымак пасведчання кіроўцы.',
  },
}

export default permissions
