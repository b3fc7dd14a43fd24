import type { Photo } from '@/ports'

/** Low enough for a whole inspection to fit in local storage. */
const JPEG_QUALITY = 0.7

export const svgUrl = (svg: string): string => `data:image/svg+xml,${encodeURIComponent(svg)}`

/** Any image as a JPEG whose address holds its bytes. */
export const toStoredPhoto = async (src: string): Promise<Photo> => {
  const image = Object.assign(new Image(), { src })
  await image.decode()
  const size = { width: image.naturalWidth, height: image.naturalHeight }
  const canvas = Object.assign(document.createElement('canvas'), size)
  canvas.getContext('2d')?.drawImage(image, 0, 0)
  return { uri: canvas.toDataURL('image/jpeg', JPEG_QUALITY), ...size }
}
