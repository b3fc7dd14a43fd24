import { photoApi } from '@hvilina/types'
import sharp from 'sharp'
import { blankImage, signIn, uploadPhoto } from '@hvilina/test/support/applicants'
import { useWorld } from '@hvilina/test/support/world'

const store = { full: false }
const world = useWorld({
  adapt: ({ photos, ...adapters }) => ({
    ...adapters,
    photos: { ...photos, put: (...photo) => (store.full ? Promise.reject(new Error('No space left')) : photos.put(...photo)) },
  }),
})

let user
beforeAll(async () => {
  user = await signIn(world)
})

const stored = async (image) => {
  const { id } = await user.ok(photoApi.upload, { file: await image.toBuffer() })
  return sharp(await user.ok(photoApi.download, { params: { id } })).metadata()
}

test.each([
  ['a large photo', blankImage(4000, 3000).jpeg(), 1600, 1200],
  ['a portrait', blankImage(1500, 2000).png(), 1200, 1600],
  ['a rotated photo', blankImage(2000, 1000).withMetadata({ orientation: 6 }).jpeg(), 800, 1600],
  ['a small photo', blankImage(320, 240).webp(), 320, 240],
])('%s is stored upright, within 1600 px and never enlarged', async (_, image, width, height) => {
  expect(await stored(image)).toMatchObject({ format: 'jpeg', width, height })
})

test('a photo loses its EXIF', async () => {
  const tagged = blankImage().withExif({ IFD0: { Artist: 'Alena' }, IFD3: { GPSLatitudeRef: 'N', GPSLatitude: '53/1 54/1 0/1' } }).jpeg()
  expect((await sharp(await tagged.toBuffer()).metadata()).exif).toBeDefined()
  expect((await stored(tagged)).exif).toBeUndefined()
})

test.each([
  ['text', async () => Buffer.from('hello'), '415 not_a_photo'],
  ['an empty file', async () => Buffer.alloc(0), '415 not_a_photo'],
  ['a drawing', async () => Buffer.from('<svg xmlns="http://www.w3.org/2000/svg" width="9" height="9"/>'), '415 not_a_photo'],
  ['a GIF', () => blankImage().gif().toBuffer(), '415 not_a_photo'],
  ['a photo that is cut short', async () => (await blankImage(2000, 2000).jpeg().toBuffer()).subarray(0, 9000), '422 broken_photo'],
  ['a small file of 64 megapixels', () => blankImage(8000, 8000).jpeg({ optimiseCoding: false }).toBuffer(), '413 too_many_pixels'],
  ['a file of 11 MB', async () => Buffer.alloc(11 * 1024 * 1024), '413 too_large'],
])('%s is refused with its reason', async (_, file, refusal) => {
  expect(await user.refusal(photoApi.upload, { file: await file() })).toBe(refusal)
})

test('only its owner sees a photo', async () => {
  const params = { id: await uploadPhoto(user) }
  expect(await (await signIn(world)).refusal(photoApi.download, { params })).toBe('404 not_found')
  expect(await world.guest.refusal(photoApi.download, { params })).toBe('401 not_signed_in')
})

test('a store that is full is named as the cause', async () => {
  store.full = true
  const answer = await user.refusal(photoApi.upload, { file: await blankImage().jpeg().toBuffer() })
  store.full = false
  expect(answer).toBe('503 photos_unavailable')
})

test('one user sends 120 files an hour at most', async () => {
  const eager = await signIn(world)
  const answers = await Promise.all(Array.from({ length: 121 }, () => eager.refusal(photoApi.upload, { file: Buffer.from('x') })))
  expect(answers.filter((answer) => answer === '429 too_many_requests')).toHaveLength(1)
})

test('a photo that no form used is removed after a week', async () => {
  const id = await uploadPhoto(user)
  await world.advance({ days: 6 })
  expect((await user.call(photoApi.download, { params: { id } })).type).toBe('image/jpeg')
  await world.advance({ days: 2 })
  expect(await user.refusal(photoApi.download, { params: { id } })).toBe('404 not_found')
  await expect(world.ctx.photos.get(id)).rejects.toMatchObject({ code: 'ENOENT' })
})
