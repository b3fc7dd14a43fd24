import { apiErrorSchema, toRequest } from '@hvilina/types'
import supertest from 'supertest'

/** Every JSON answer that a test gets is held against the contract, with no field missing and none extra. */
const checkAgainstContract = (endpoint, response) => {
  const schema = response.status >= 400 ? apiErrorSchema : endpoint.reply
  if (schema && response.type === 'application/json') {
    expect(response.body).toEqual(schema.parse(response.body))
  }
  return response
}

export const createApiClient = (url: string, headers: Record<string, string> = {}) => {
  /** Resolves to the response, whatever its status. */
  const call = async (endpoint, { file, headers: extraHeaders, ...input } = {}) => {
    const { method, url: path, params, data } = toRequest(endpoint, input)
    const request = supertest(url)[method](path).set({ ...headers, ...extraHeaders }).query(params ?? {})
    return checkAgainstContract(endpoint, await (file ? request.attach('file', file, 'upload') : request.send(data)))
  }

  return {
    call,
    /** Resolves to the body of an answer that must be a success. */
    ok: async (endpoint, input?) => {
      const { status, body } = await call(endpoint, input)
      if (status >= 300) {
        throw new Error(`${endpoint.method} ${endpoint.path} answered ${status} ${JSON.stringify(body)}`)
      }
      return body
    },
    /** Resolves to the status and the error code, as in `409 car_taken`. */
    refusal: async (endpoint, input?) => {
      const { status, body } = await call(endpoint, input)
      return `${status} ${body.code}`
    },
  }
}
