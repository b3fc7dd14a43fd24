import { z } from 'zod'
import { toJson } from '../../support/rawClient'
import { ODD_VALUES } from './oddValues'

const withValue = (whole, [key, ...rest], value) => {
  if (key === undefined) {
    return value
  }
  return Object.assign(Array.isArray(whole) ? [...whole] : { ...whole }, { [key]: withValue(whole?.[key], rest, value) })
}

/** The values at the limits that a JSON schema states, and just past them. */
const edgesOf = ({ minimum, maximum, minLength, maxLength }) => [
  ...[minimum, minimum - 1, maximum, maximum + 1].filter(Number.isFinite),
  ...[minLength, minLength - 1, maxLength, maxLength + 1].filter((length) => length > 0).map((length) => 'w'.repeat(length)),
]

const childrenOf = ({ properties, required = [], additionalProperties, items, prefixItems = items && [items] }) =>
  Object.entries(properties ?? prefixItems ?? Object.fromEntries(required.map((key) => [key, additionalProperties])))

/** Every place that a JSON schema describes. `choices` are the constants that select the branch of a union which the place is in. */
const fieldsOf = (node, definitions, path = [], choices = []) => {
  const schema = node.$ref ? definitions[node.$ref.split('/').pop()] : node
  const branches = schema.anyOf ?? schema.oneOf
  if (branches) {
    return branches.flatMap((branch) => fieldsOf(branch, definitions, path, choices))
  }
  const children = childrenOf(schema)
  const chosen = [...choices, ...children.filter(([, child]) => 'const' in child).map(([key, child]) => [[...path, key], child.const])]
  const below = children.flatMap(([key, child]) => fieldsOf(child, definitions, [...path, key], chosen))
  return [{ path, choices, edges: edgesOf(schema) }, ...below]
}

const changesOf = ({ path, choices = [], edges = [] }, values) => [...values, ...edges].map((value) => ({
  field: path.join('.'),
  label: `${path.join('.')} = ${toJson(value)?.slice(0, 60)}`,
  apply: (whole) => [...choices, [path, value]].reduce((changed, step) => withValue(changed, ...step), whole),
}))

/** The ways to spoil a value of a zod schema: each field in turn gets each odd value, and the values around its own limits. */
export const changesBySchema = (zodSchema, values = ODD_VALUES) => {
  const schema = z.toJSONSchema(zodSchema, { io: 'input' })
  const fields = fieldsOf(schema, schema.$defs)
  return fields.filter(({ path }, index) => index === fields.findIndex((field) => field.path.join() === path.join()))
    .flatMap((field) => changesOf(field, values))
}

/** The same for JSON that has no schema. Of an array, only the first item is changed. */
export const changesByShape = (value, path = []) => [
  ...changesOf({ path }, ODD_VALUES),
  ...Object.entries(typeof value === 'object' ? value : {}).slice(0, Array.isArray(value) ? 1 : Infinity)
    .flatMap(([key, child]) => changesByShape(child, [...path, key])),
]
