import { OpenApiGeneratorV31, OpenAPIRegistry, type RouteConfig } from '@asteasolutions/zod-to-openapi'
import { apiErrorSchema, type Endpoint, OFFICE_COOKIE } from '@hvilina/types'
import type { Route } from './route'

const JSON_TYPE = 'application/json'
const BINARY = { type: 'string', format: 'binary' } as const

const requestOf = ({ params, query, body, uploadBytes }: Endpoint): RouteConfig['request'] => {
  const content = uploadBytes
    ? { 'multipart/form-data': { schema: { type: 'object' as const, properties: { file: BINARY }, required: ['file'] } } }
    : body && { [JSON_TYPE]: { schema: body } }
  return { params, query, body: content && { required: true, content } }
}

const responsesOf = ({ reply, download }: Endpoint): RouteConfig['responses'] => {
  const content = { ...(reply && { [JSON_TYPE]: { schema: reply } }), ...(download && { [download]: { schema: BINARY } }) }
  return {
    ...(reply || download ? { 200: { description: 'Done', content } } : { 204: { description: 'Done' } }),
    default: { description: 'Refused or failed', content: { [JSON_TYPE]: { schema: apiErrorSchema } } },
  }
}

/** The OpenAPI document of a route table. */
const describeApi = (routes: Route[]): object => {
  const registry = new OpenAPIRegistry()
  registry.registerComponent('securitySchemes', 'driverToken', { type: 'http', scheme: 'bearer' })
  registry.registerComponent('securitySchemes', 'officeSession', { type: 'apiKey', in: 'cookie', name: OFFICE_COOKIE })
  for (const { endpoint, guard } of routes) {
    registry.registerPath({
      method: endpoint.method,
      path: endpoint.path.replace(/:(\w+)/g, '{$1}'),
      summary: endpoint.summary,
      description: `Open to ${guard.admits}.`,
      security: guard.scheme ? [{ [guard.scheme]: [] }] : [],
      request: requestOf(endpoint),
      responses: responsesOf(endpoint),
    })
  }
  return new OpenApiGeneratorV31(registry.definitions).generateDocument({ openapi: '3.1.0', info: { title: 'Hvilina API', version: '1' } })
}

export default describeApi
