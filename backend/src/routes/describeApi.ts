import { apiErrorSchema, type Endpoint, OFFICE_COOKIE } from '@hvilina/types'
import { z } from 'zod'
import type { Route } from './route'

const JSON_TYPE = 'application/json'
const BINARY = { type: 'string', format: 'binary' }
const UPLOAD = { 'multipart/form-data': { schema: { type: 'object', properties: { file: BINARY }, required: ['file'] } } }

const SECURITY_SCHEMES = {
  driverToken: { type: 'http', scheme: 'bearer' },
  officeSession: { type: 'apiKey', in: 'cookie', name: OFFICE_COOKIE },
}

type JsonSchema = z.core.JSONSchema.JSONSchema
type Describe = (schema: z.ZodType, io: 'input' | 'output') => JsonSchema

/** OpenAPI 3.1 takes JSON Schema as zod writes it. Only the named schemas move, into `components`. */
const describerInto = (components: object): Describe => (zodSchema, io) => {
  const { $schema, $defs, ...schema }: JsonSchema
    = JSON.parse(JSON.stringify(z.toJSONSchema(zodSchema, { io })).replaceAll('#/$defs/', '#/components/schemas/'))
  Object.assign(components, $defs)
  return schema
}

const requestOf = ({ params, query, body, uploadBytes }: Endpoint, describe: Describe): object => {
  const content = uploadBytes ? UPLOAD : body && { [JSON_TYPE]: { schema: describe(body, 'input') } }
  const parameters = Object.entries({ path: params, query }).flatMap(([place, fields]) => {
    const { properties = {}, required = [] } = fields ? describe(fields, 'input') : {}
    return Object.entries(properties).map(([name, schema]) => ({ name, in: place, required: required.includes(name), schema }))
  })
  return { parameters, requestBody: content && { required: true, content } }
}

const responsesOf = ({ reply, download }: Endpoint, describe: Describe): object => {
  const content = { ...(reply && { [JSON_TYPE]: { schema: describe(reply, 'output') } }), ...(download && { [download]: { schema: BINARY } }) }
  return {
    ...(reply || download ? { 200: { description: 'Done', content } } : { 204: { description: 'Done' } }),
    default: { description: 'Refused or failed', content: { [JSON_TYPE]: { schema: describe(apiErrorSchema, 'output') } } },
  }
}

/** The OpenAPI document of a route table. */
const describeApi = (routes: Route[]): object => {
  const schemas = {}
  const describe = describerInto(schemas)
  const paths: Record<string, Record<string, object>> = {}

  for (const { endpoint, guard } of routes) {
    (paths[endpoint.path.replace(/:(\w+)/g, '{$1}')] ??= {})[endpoint.method] = {
      summary: endpoint.summary,
      description: `Open to ${guard.admits}.`,
      security: guard.scheme ? [{ [guard.scheme]: [] }] : [],
      ...requestOf(endpoint, describe),
      responses: responsesOf(endpoint, describe),
    }
  }
  return { openapi: '3.1.0', info: { title: 'Hvilina API', version: '1' }, paths, components: { schemas, securitySchemes: SECURITY_SCHEMES } }
}

export default describeApi
