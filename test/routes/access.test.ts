import { accountApi, officeSessionApi, systemApi } from '@hvilina/types'
import { newApplicant } from '../support/applicants'
import { newOperator } from '../support/operators'
import { useWorld } from '../support/world'
import { ACCESS_RULES, CALLERS } from './accessRules'
import { ENDPOINTS, exampleOf, isOffice, isReading, nameOf } from './examples'
import { openApiChecker } from './openApi'
import { createScene } from './scene'

const ROLES = ['support', 'fleet', 'admin']

const world = useWorld()
let departures
let standing
const operators = {}

const newScene = (caller) => createScene(world, caller === 'applicant' ? () => newApplicant(world) : undefined)

beforeAll(async () => {
  departures = openApiChecker(await world.guest.ok(systemApi.openApi))
  standing = { driver: newScene('driver'), applicant: newScene('applicant'), 'another driver': newScene('another driver') }
})

const callBlocked = async (user, ...request) => {
  const setStatus = (to) => world.db.updateTable('users').set({ status: to }).where('id', '=', user.id).execute()
  const { status } = await user.ok(accountApi.me)
  await setStatus('blocked')
  return user.call(...request).finally(() => setStatus(status))
}

/** A user among the callers is the one of `scene`. */
const callAs = async (caller, scene, endpoint, input) => {
  if (ROLES.includes(caller)) {
    const operator = endpoint === officeSessionApi.signOut ? newOperator(world, caller) : operators[caller] ??= newOperator(world, caller)
    return (await operator).call(endpoint, input)
  }
  const client = caller === 'guest' ? world.guest : await scene.user()
  return caller === 'blocked driver' ? callBlocked(client, endpoint, input) : client.call(endpoint, input)
}

/** A session of the wrong kind is none, and what belongs to someone else is not found. */
const refusalFor = (caller, endpoint) => {
  if (caller === 'guest' || ROLES.includes(caller) !== isOffice(endpoint)) {
    return '401 not_signed_in'
  }
  if (ROLES.includes(caller) || caller === 'blocked driver') {
    return ROLES.includes(caller) ? '403 forbidden' : '403 user_blocked'
  }
  return expect.stringMatching(endpoint.params ? /^404 (not_found|no_receipt)$/ : /^409 (not_approved|promo_needs_approval)$/)
}

/** Those who must be refused go first, with the very request that then succeeds for the first who may send it. */
const tryAsEveryone = async (endpoint, admitted) => {
  const prepare = async (caller) => {
    const scene = isReading(endpoint) ? standing[caller] ?? standing.driver : newScene(caller)
    return { scene, input: await exampleOf(endpoint, scene) }
  }
  const first = await prepare(admitted[0])
  const responses = {}
  for (const caller of CALLERS.filter((candidate) => !admitted.includes(candidate))) {
    const isOwner = admitted[0] === 'driver' && caller === 'blocked driver'
    responses[caller] = await callAs(caller, isOwner ? first.scene : standing[caller] ?? standing.driver, endpoint, first.input)
  }
  for (const caller of admitted) {
    const { scene, input } = caller === admitted[0] ? first : await prepare(caller)
    responses[caller] = await callAs(caller, scene, endpoint, input)
  }
  return responses
}

const forEachCaller = (valueOf) => Object.fromEntries(CALLERS.map((caller) => [caller, valueOf(caller)]))

test('every route has one stated rule, and every rule its route', () => {
  expect(ACCESS_RULES.map(([name]) => name).sort()).toEqual(ENDPOINTS.map(nameOf).sort())
})

test.each(ENDPOINTS.map((endpoint) => [nameOf(endpoint), endpoint]))(
  '%s serves those whom its rule names, refuses the others, and answers as /openapi.json says',
  async (name, endpoint) => {
    const admitted = new Map(ACCESS_RULES).get(name)
    const responses = await tryAsEveryone(endpoint, admitted)
    const outcomeOf = ({ status, body }) => (status < 300 ? 'served' : `${status} ${body.code}`)

    expect(forEachCaller((caller) => outcomeOf(responses[caller])))
      .toEqual(forEachCaller((caller) => (admitted.includes(caller) ? 'served' : refusalFor(caller, endpoint))))
    expect(Object.values(responses).flatMap((response) => departures(endpoint, response))).toEqual([])
  },
)
