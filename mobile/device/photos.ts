import { LIMITS } from '@hvilina/rules'
import { ImageManipulator, SaveFormat } from 'expo-image-manipulator'
import * as ImagePicker from 'expo-image-picker'
import type { Photo } from '@/ports'

const JPEG_QUALITY = 0.8

export const pick = async (): Promise<Photo | null> => (await ImagePicker.launchImageLibraryAsync({ mediaTypes: 'images' })).assets?.[0] ?? null

export const recoverPick = async (): Promise<Photo | null> => {
  const result = await ImagePicker.getPendingResultAsync()
  return result && 'assets' in result ? result.assets?.[0] ?? null : null
}

export const shrink = async (photo: Photo): Promise<Photo> => {
  // A camera may report a turned photo's sides swapped. The decoded image is upright, so its sides decide.
  const upright = await ImageManipulator.manipulate(photo.uri).renderAsync()
  const longEdge = upright.width >= upright.height ? 'width' : 'height'
  const image = upright[longEdge] > LIMITS.photoEdgePx
    ? await ImageManipulator.manipulate(upright).resize({ [longEdge]: LIMITS.photoEdgePx }).renderAsync()
    : upright
  const { uri, width, height } = await image.saveAsync({ format: SaveFormat.JPEG, compress: JPEG_QUALITY })
  return { uri, width, height }
}
