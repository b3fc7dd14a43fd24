import sharp from 'sharp'

const toJpeg = (svg: string): Promise<Buffer> => sharp(Buffer.from(svg)).jpeg().toBuffer()

export default toJpeg
