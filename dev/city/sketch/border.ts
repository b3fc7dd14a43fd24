import { createRequire } from 'node:module'
import type { Area } from '@hvilina/types'
import { feature } from 'topojson-client'

const BELARUS_ISO_NUMBER = '112'

/** From Natural Earth's public-domain map of the world. */
const readBorder = (): Area => {
  const world = createRequire(import.meta.url)('world-atlas/countries-50m.json')
  const country = world.objects.countries.geometries.find(({ id }: { id: string }) => id === BELARUS_ISO_NUMBER)
  return feature(world, country).geometry as unknown as Area
}

export default readBorder
