import { readFileSync } from 'node:fs'
import path from 'node:path'
import StartError from '../StartError'
import type { City } from './city'
import sketchMinsk from './sketch/sketchMinsk'

const readLayer = <Name extends keyof City>(folder: string, name: Name): City[Name] => {
  const file = path.resolve(folder, `${name}.geojson`)
  try {
    return JSON.parse(readFileSync(file, 'utf8'))
  } catch (cause) {
    throw new StartError(`${file} is missing or is not JSON: mend it, or unset CITY_DIR to use the built-in city.`, { cause })
  }
}

/** The city in a folder of GeoJSON files, or else the built-in sketch. */
const loadCity = (folder?: string): City => (folder
  ? {
      boundary: readLayer(folder, 'boundary'),
      border: readLayer(folder, 'border'),
      roads: readLayer(folder, 'roads'),
      parking: readLayer(folder, 'parking'),
      water: readLayer(folder, 'water'),
      green: readLayer(folder, 'green'),
      metro: readLayer(folder, 'metro'),
    }
  : sketchMinsk())

export default loadCity
