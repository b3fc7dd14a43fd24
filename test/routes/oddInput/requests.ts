// Each case has a `label`, and makes a request from a good example. It is `malformed` if it must be refused whatever the data.
import { gzipSync } from 'node:zlib'
import { carImportApi, photoApi } from '@hvilina/types'
import { blankImage } from '../../support/applicants'
import { multipart, toJson, toWire } from '../../support/rawClient'
import { changesBySchema, changesByShape } from './changes'
import { ODD_TEXTS } from './oddValues'

const jpeg = await blankImage(400, 300).jpeg().toBuffer()

const UNREADABLE_FILES = {
  empty: '',
  binary: Buffer.from([0xff, 0xfe, 0x00, 0x80]),
  'a JPEG that is cut short': jpeg.subarray(0, jpeg.length / 2),
  'the head of a JPEG': jpeg.subarray(0, 20),
  'a small PNG of 64 megapixels': await blankImage(8000, 8000).toColourspace('b-w').png({ compressionLevel: 1 }).toBuffer(),
  'an SVG': '<svg xmlns="http://www.w3.org/2000/svg" width="9" height="9"/>',
  'deep arrays': `${'['.repeat(100_000)}${']'.repeat(100_000)}`,
  'deep collections': `${'{"type":"GeometryCollection","geometries":['.repeat(20_000)}${']}'.repeat(20_000)}`,
}

/** An empty segment would name another route. */
const VALUES_OF = { params: ODD_TEXTS.filter(Boolean), query: [...ODD_TEXTS, undefined, ['a', 'b']], body: undefined }

const asParsed = (part, value) => (part === 'body'
  ? JSON.parse(toJson(value) ?? '{}')
  : Object.fromEntries(Object.entries(value).map(([key, text]) => [key, typeof text === 'number' ? String(text) : text])))

const fieldCases = (endpoint, example) => Object.keys(VALUES_OF).filter((part) => endpoint[part]).flatMap((part) =>
  changesBySchema(endpoint[part], VALUES_OF[part]).filter(({ field }) => field || part === 'body').map(({ field, label, apply }) => ({
    field,
    label: `${part} ${label}`,
    malformed: !endpoint[part].safeParse(asParsed(part, apply(example[part]))).success,
    toWire: (input) => toWire(endpoint, { ...input, [part]: apply(input[part]) }),
  })))

const brokenJson = ({ bodyBytes = 16 * 1024 }, good) => ({
  'cut short': { payload: good.slice(0, -1) },
  'followed by more': { payload: good + good },
  'nested deep': { payload: `${'['.repeat(bodyBytes / 2)}${']'.repeat(bodyBytes / 2)}` },
  oversized: { payload: good.padEnd(bodyBytes + 1) },
  'of another type': { headers: { 'Content-Type': 'text/plain' } },
  'in an unknown charset': { headers: { 'Content-Type': 'application/json; charset=koi8-r' } },
  'falsely compressed': { headers: { 'Content-Type': 'application/json', 'Content-Encoding': 'gzip' } },
  'oversized once inflated':
    { headers: { 'Content-Type': 'application/json', 'Content-Encoding': 'gzip' }, payload: gzipSync(good.padEnd(bodyBytes + 1)) },
})

const brokenUploads = ({ uploadBytes }, good) => ({
  ...Object.fromEntries(Object.entries(UNREADABLE_FILES).map(([label, bytes]) => [label, multipart(['file', bytes])])),
  oversized: multipart(['file', Buffer.alloc(uploadBytes + 1)]),
  'no file': multipart(),
  'two files': multipart(['file', good], ['file', good]),
  'another field': multipart(['other', good]),
  'cut short': { payload: multipart(['file', good]).payload.subarray(0, -20) },
  'no boundary': { headers: { 'Content-Type': 'multipart/form-data' } },
})

const wireCases = (endpoint, example) => Object.entries({
  ...(endpoint.params && { 'a broken percent sign': { path: endpoint.path.replace(/:\w+/, '%E0%A4%A') } }),
  ...(endpoint.body && brokenJson(endpoint, toJson(example.body))),
  ...(endpoint.uploadBytes && brokenUploads(endpoint, example.file)),
}).map(([label, wire]) => ({ label, malformed: true, toWire: (input) => ({ ...toWire(endpoint, input), ...wire }) }))

const CURSOR_KEYS = ['', 'x', '-1', '1e400', '9'.repeat(30), '0000-01-01', '9999-12-31', '294277-01-01', 'infinity']

const forgedCursors = (endpoint) => (endpoint.query?.shape.sort?.unwrap().options ?? []).flatMap((sort) =>
  CURSOR_KEYS.flatMap((key) => [[key], [key, '1'], [key, key, key]]).map((keys) => ({
    label: `sort = ${sort}, cursor of ${keys}`,
    toWire: (input) => toWire(endpoint, { ...input, query: { sort, cursor: Buffer.from(keys.join('\0')).toString('base64url') } }),
  })))

const oddCells = (csv) => {
  const [header, row] = csv.split('\n')
  const cells = row.split(',')
  return cells.flatMap((_, column) => ODD_TEXTS.map((text) =>
    [`cell ${column} = ${toJson(text).slice(0, 60)}`, `${header}\n${cells.with(column, `"${text.replaceAll('"', '""')}"`)}`]))
}

const oddGeoJson = (json) => changesByShape(JSON.parse(json)).map(({ label, apply }) => [label, toJson(apply(JSON.parse(json))) ?? ''])

const fileCases = (endpoint, { file }) => {
  const spoil = Object.values(carImportApi).includes(endpoint) ? oddCells : oddGeoJson
  return (file && endpoint !== photoApi.upload ? spoil(String(file)) : [])
    .map(([label, text]) => ({ label: `file ${label}`, toWire: (input) => toWire(endpoint, { ...input, file: Buffer.from(text) }) }))
}

export const oddRequests = (endpoint, example) =>
  [fieldCases, wireCases, forgedCursors, fileCases].flatMap((casesOf) => casesOf(endpoint, example))
