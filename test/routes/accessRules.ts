// Who may call what. It is written out here, apart from the guards and the roles' duties, so that a slip in those shows.

const USERS = ['applicant', 'driver', 'another driver']
const STAFF = ['support', 'fleet', 'admin']

/** The `driver` owns whatever the request names, and the `blocked driver` is that same owner once blocked. */
export const CALLERS = ['guest', ...USERS, 'blocked driver', ...STAFF]

const open = (callers, names) => names.trim().split(/\s*[,\n]\s*/).map((name) => [name, callers])

export const ACCESS_RULES = [
  ...open(CALLERS, `
    GET /cars, GET /zones, GET /tariffs, GET /places, GET /help, GET /settings
    GET /health, GET /health/live, GET /openapi.json
    GET /gbfs/gbfs.json, GET /gbfs/system_information.json, GET /gbfs/vehicle_types.json
    GET /gbfs/vehicle_status.json, GET /gbfs/system_pricing_plans.json, GET /gbfs/geofencing_zones.json
    POST /auth/otp/request, POST /auth/otp/verify
    POST /office/auth/sign-in, POST /office/auth/invitation, POST /office/auth/join
  `),

  ...open([...USERS, 'blocked driver'], `
    GET /me, PATCH /me, DELETE /me, POST /auth/sign-out, GET /me/sessions, DELETE /me/sessions
    GET /notifications, GET /notifications/inbox, POST /notifications/read
    GET /cards, POST /cards/form, POST /cards, POST /debt/payment, GET /passes
    GET /rentals, GET /rentals/current
  `),
  ...open(USERS, `
    POST /me/application, POST /photos, POST /quotes, POST /passes, GET /bonuses
    GET /radar, PUT /radar, DELETE /radar
  `),
  ...open(['driver', 'another driver'], 'POST /rentals, POST /bonuses/promo'),

  ...open(['driver', 'blocked driver'], `
    GET /rentals/:id, POST /rentals/:id/commands, GET /rentals/:id/track, GET /rentals/:id/known-damage
    GET /rentals/:id/receipt, GET /rentals/:id/disputes, POST /rentals/:id/disputes
    PUT /cards/:id/default, DELETE /cards/:id, GET /photos/:id
  `),
  ...open(['driver'], `
    POST /rentals/:id/cancel, POST /rentals/:id/arrival, POST /rentals/:id/inspection, POST /rentals/:id/insurance
    POST /rentals/:id/problem, POST /rentals/:id/fuel-card, POST /rentals/:id/rating
  `),

  ...open(STAFF, `
    GET /office/me, POST /office/sign-out, GET /office/search, GET /office/first-run
    GET /office/today, GET /office/attention, GET /office/attention/count, POST /office/alerts/:id/closure
    GET /office/cars, GET /office/car-spots, GET /office/cars/:id, GET /office/cars/:id/damage
    GET /office/photos/:id, GET /office/zone-export, GET /office/base-map
  `),
  ...open(['support', 'admin'], `
    GET /office/applicants, GET /office/applicants/count, POST /office/applicants/:id/approval, POST /office/applicants/:id/rejection
    GET /office/drivers, GET /office/drivers/:id, GET /office/drivers/:id/bonuses, POST /office/drivers/:id/bonuses
    POST /office/drivers/:id/write-off, POST /office/drivers/:id/block, POST /office/drivers/:id/unblock, POST /office/drivers/:id/phone
    GET /office/rentals, GET /office/rentals/:id, GET /office/rentals/:id/receipt, GET /office/cars/:id/custody
    POST /office/rentals/:id/commands, POST /office/rentals/:id/arrival, POST /office/rentals/:id/cancel
    POST /office/rentals/:id/end/preview, POST /office/rentals/:id/end, POST /office/rentals/:id/problem
    POST /office/rentals/:id/fines, POST /office/charges/:id/corrections/preview, POST /office/charges/:id/corrections
    GET /office/disputes, GET /office/disputes/count, POST /office/disputes/:id/resolution
  `),
  ...open(['fleet', 'admin'], `
    POST /office/cars, PUT /office/cars/:id, PUT /office/cars/:id/hold, POST /office/cars/:id/commands
    GET /office/car-import/template, POST /office/car-import/preview, POST /office/car-import
    POST /office/cars/:id/damage, POST /office/damage/:id/acceptance, POST /office/damage/:id/dismissal, POST /office/damage/:id/repair
    POST /office/zones, PUT /office/zones/:id, POST /office/zones/:id/removal, POST /office/zone-import/preview, POST /office/zone-import
    PUT /office/base-map/source, POST /office/base-map/layers/:kind, POST /office/base-map/layers/:kind/removal
  `),
  ...open(['admin'], `
    GET /office/payments/charges, GET /office/payments/refunds, GET /office/payments/debts
    GET /office/payments/debt-by-age, GET /office/payments/export
    POST /office/tariffs, POST /office/tariffs/:id/withdrawal, PUT /office/insurance
    POST /office/places, PUT /office/places/:id, POST /office/places/:id/removal
    GET /office/promos, POST /office/promos, PUT /office/promos/:id
    GET /office/operators, POST /office/operators, PUT /office/operators/:id/role, PUT /office/operators/:id/disabled
    POST /office/operators/:id/reset, GET /office/audit
  `),
]
