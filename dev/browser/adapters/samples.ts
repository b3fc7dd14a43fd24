import type { Photo } from '@/ports'
import { SAMPLE_SIZE } from '../../pictures/samplePhotos'

export const svgUrl = (svg: string): string => `data:image/svg+xml,${encodeURIComponent(svg)}`

/** A drawing as the JPEG that a camera would give. */
export const photograph = async (svg: string): Promise<Photo> => {
  const image = Object.assign(new Image(), { src: svgUrl(svg) })
  await image.decode()
  const canvas = Object.assign(document.createElement('canvas'), SAMPLE_SIZE)
  canvas.getContext('2d')?.drawImage(image, 0, 0)
  return { uri: canvas.toDataURL('image/jpeg'), ...SAMPLE_SIZE }
}
