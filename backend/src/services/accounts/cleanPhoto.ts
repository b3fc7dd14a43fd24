import { LIMITS } from '@hvilina/rules'
import pLimit from 'p-limit'
import sharp from 'sharp'
import AppError from '../../utils/AppError'

// sharp reads more than these, SVG among them.
const FORMATS = ['jpeg', 'png', 'webp']
const MAX_MEGAPIXELS = 52

/** Node has four threads for sharp, gzip, files and name lookups together. Photos get one, and so one core. */
const inTurn = pLimit(1)
sharp.concurrency(1)
// No upload is read twice.
sharp.cache(false)

/** An upload as a JPEG that is upright, no larger than the limit, and without metadata. */
const cleanPhoto = async (upload: Buffer): Promise<Buffer> => {
  const header = upload.length > 0 && await sharp(upload, { limitInputPixels: false }).metadata().catch(() => null)
  if (!header || !FORMATS.includes(header.format)) {
    throw new AppError('not_a_photo')
  }
  if (header.width * header.height > MAX_MEGAPIXELS * 1e6) {
    throw new AppError('too_many_pixels', { limit: MAX_MEGAPIXELS })
  }
  // By default sharp also fails on warnings, which sound files from some cameras raise.
  const photo = sharp(upload, { failOn: 'error' })
    .autoOrient()
    .resize(LIMITS.photoEdgePx, LIMITS.photoEdgePx, { fit: 'inside', withoutEnlargement: true })
    .flatten({ background: 'white' })
    .jpeg({ quality: 85 })
  return inTurn(() => photo.toBuffer()).catch(() => {
    throw new AppError('broken_photo')
  })
}

export default cleanPhoto
