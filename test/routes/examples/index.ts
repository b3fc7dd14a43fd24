import routes from '@hvilina/backend/routes/index'
import driverExamples from './driverExamples'
import officeExamples from './officeExamples'

const EXAMPLES = new Map([...driverExamples, ...officeExamples])

export const nameOf = ({ method, path }) => `${method.toUpperCase()} ${path}`

export const isReading = ({ method }) => method === 'get'

export const isOffice = ({ path }) => path.startsWith('/office/')

/** The whole route table. Those that change something come first, so that the others find something to show. */
export const ENDPOINTS = routes.map(({ endpoint }) => endpoint).sort((a, b) => isReading(a) - isReading(b))

/** The input of a request that succeeds, on the things of a scene. */
export const exampleOf = async (endpoint, scene) => await EXAMPLES.get(endpoint)?.(scene) ?? {}
