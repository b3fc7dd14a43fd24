import Ajv from 'ajv/dist/2020.js'
import addFormats from 'ajv-formats'

const pointerTo = (...keys) => keys.map((key) => encodeURIComponent(key.replaceAll('/', '~1'))).join('/')

/** Gives a function that lists the ways in which a response departs from an OpenAPI document. */
export const openApiChecker = (document) => {
  const ajv = addFormats(new Ajv({ strict: false, inlineRefs: false })).addSchema(document, 'api')

  return ({ method, path }, { status, type, body }) => {
    const template = path.replace(/:(\w+)/g, '{$1}')
    const outcome = status < 300 ? String(status) : 'default'
    const described = document.paths[template][method].responses[outcome]
    if (!described || (status !== 204 && !described.content[type])) {
      return [`${status} ${type} is not described`]
    }
    const schema = `api#/${pointerTo('paths', template, method, 'responses', outcome, 'content', type, 'schema')}`
    return type !== 'application/json' || ajv.validate(schema, body) ? [] : [ajv.errorsText()]
  }
}
