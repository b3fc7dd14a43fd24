import fc from 'fast-check'

const nested = (depth) => JSON.parse(`${'['.repeat(depth)}${']'.repeat(depth)}`)

const WRONG_TYPES = [undefined, null, true, [], {}, [null], ['a', 'b'], { length: 4 }, { toString: 1 }, JSON.parse('{"__proto__":{"a":1}}'), nested(500)]

const NUMBERS = [0, -1, 0.5, 5e-324, 2 ** 31, 2 ** 53 - 1, 1e21, -1e300, Infinity]

const TEXTS = [
  '', ' ', '\0', 'abc\0def', 'ab\bc', '\u001b[2J', 'ab\u007f', 'ab\u0085c', 'abc\ud800', '\udc00abc', 'a\r\nb: c', '\u202eabc\ufeff\uffff', '🚗👩‍👩‍👧İß',
  '\'"; -- \\', '%_\\', 'a:* & !(b |', '%{amount} {{x}} $& $1', '<b>&amp;', '=1+1', '../..', '__proto__', 'constructor', 'я'.repeat(2000),
  'z'.repeat(64), '9'.repeat(15), '9'.repeat(30), '٣٣٣', 'NaN', '00000000-0000-0000-0000-000000000000',
]

const DATES = [
  '0000-01-01', '9999-12-31', '2023-02-29', '0000-01-01T00:00:00Z', '9999-12-31T23:59:59.999999999Z', '2999-12-31T23:59:59Z',
  '0000-01-01T00:00:00+23:59', '9999-12-31T23:59:59-23:59', '2024-12-31T23:59:60Z', '+275760-09-13T00:00:00Z', 'infinity',
]

/** What every field of every schema is tried with. */
export const ODD_VALUES = [...WRONG_TYPES, ...NUMBERS, ...TEXTS, ...DATES, ...fc.sample(fc.jsonValue(), { seed: 7, numRuns: 4 })]

export const ODD_TEXTS = ODD_VALUES.filter((value) => ['string', 'number'].includes(typeof value)).map((value) => String(value).toWellFormed())
