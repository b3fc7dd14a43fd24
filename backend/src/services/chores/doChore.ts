import type { Country, Language, MapLayerKind, Point, ZoneDraft } from '@hvilina/types'
import { createVoice } from '../../lang/i18n'
import type { ChoreRunner } from '../../ports'
import AppError from '../../utils/AppError'
import drawPages from '../billing/pdf/drawPages'
import { readTable } from '../upkeep/carFile/readTable'
import decodeFile from '../upkeep/decodeFile'
import { parseJsonFile } from '../upkeep/geo/geoJson'
import { soundZone } from '../upkeep/geo/soundZone'
import toMapLayer from '../upkeep/geo/toMapLayer'
import { readZoneFile } from '../upkeep/geo/zoneFile'

/** Pure computing that lasts long enough to hold up a car command. */
const CHORES = {
  drawPages: (...args: Parameters<typeof drawPages>): Promise<Uint8Array> => drawPages(...args),
  readCarFile: (file: Uint8Array, language: Language, country: Country) => readTable(decodeFile(file), createVoice(language, country)),
  readZoneFile: (file: Uint8Array, language: Language, country: Country) =>
    readZoneFile(file, country.centre, createVoice(language, country)),
  readMapLayer: (file: Uint8Array, kind: MapLayerKind, capital: Point) => toMapLayer(kind, parseJsonFile(file), capital),
  soundZone: soundZone<ZoneDraft>,
}

export type Chores = typeof CHORES

const doChore: ChoreRunner = async ({ name, args }) => {
  try {
    return { result: await Reflect.apply(CHORES[name as keyof Chores], null, args) }
  } catch (error) {
    if (error instanceof AppError) {
      return { refusal: error.code, details: error.details }
    }
    throw error
  }
}

export default doChore
