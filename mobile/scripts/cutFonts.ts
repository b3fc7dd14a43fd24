// Cuts the app's fonts into assets/fonts: Manrope (SIL OFL 1.1) down to Latin and Cyrillic, and Material Community (Apache 2.0)
// down to the icons that icons.json names, with those that are given as arguments.
import { readFileSync, writeFileSync } from 'node:fs'
import subsetFont from 'subset-font'
import knownIcons from '../assets/fonts/icons.json'

const WEIGHTS = ['500Medium', '700Bold', '800ExtraBold']

/** Latin with its European letters, Cyrillic, then punctuation, currencies and signs. The system's font draws any other letter. */
const RANGES = [[0x20, 0x17f], [0x400, 0x4ff], [0x2000, 0x22ff]] as const

/** Kerning, ligatures, contextual forms and tabular figures. */
const FEATURES = ['kern', 'liga', 'calt', 'tnum']

/** The records of a font's name table that hold its licence. */
const LICENCE_NAMES = [13, 14]

const cut = async (source: string, name: string, codes: number[]): Promise<void> => {
  const options = { targetFormat: 'sfnt' as const, keepFeatures: FEATURES, preserveNameIds: LICENCE_NAMES }
  const font = await subsetFont(readFileSync(require.resolve(source)), String.fromCodePoint(...codes), options)
  writeFileSync(`assets/fonts/${name}.ttf`, font)
}

const iconCss = readFileSync(require.resolve('@mdi/font/css/materialdesignicons.css'), 'utf8')

const codeOf = (icon: string): number => {
  const hex = iconCss.split(`.mdi-${icon}::before`)[1]?.match(/\\(\w+)/)?.[1]
  if (!hex) {
    throw new Error(`Material Community has no icon named "${icon}".`)
  }
  return parseInt(hex, 16)
}

const icons = Object.fromEntries([...Object.keys(knownIcons), ...process.argv.slice(2)].sort().map((icon) => [icon, codeOf(icon)]))
writeFileSync('assets/fonts/icons.json', `${JSON.stringify(icons, null, 2)}\n`)
void cut('@mdi/font/fonts/materialdesignicons-webfont.ttf', 'icons', Object.values(icons))

const letters = RANGES.flatMap(([first, last]) => Array.from({ length: last - first + 1 }, (_, index) => first + index))
for (const weight of WEIGHTS) {
  void cut(`@expo-google-fonts/manrope/${weight}/Manrope_${weight}.ttf`, `Manrope_${weight}`, letters)
}
