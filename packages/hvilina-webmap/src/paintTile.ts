/** Puts a finished picture on a tile. With no GPU, Chromium copies a plain 2D canvas again in every frame of a pan. */
export const paintTile = (tile: HTMLCanvasElement, paint: (context: OffscreenCanvasRenderingContext2D) => void): void => {
  const sheet = new OffscreenCanvas(tile.width, tile.height)
  paint(sheet.getContext('2d') as OffscreenCanvasRenderingContext2D)
  tile.getContext('bitmaprenderer')?.transferFromImageBitmap(sheet.transferToImageBitmap())
}
