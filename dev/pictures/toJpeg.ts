import sharp from 'sharp'

/** Small, since the simulated drivers send four with every trip. */
const WIDTH_PX = 640

const made = new Map<string, Promise<Buffer>>()

const toJpeg = (svg: string): Promise<Buffer> => {
  const jpeg = made.get(svg) ?? sharp(Buffer.from(svg)).resize(WIDTH_PX).jpeg().toBuffer()
  made.set(svg, jpeg)
  return jpeg
}

export default toJpeg
