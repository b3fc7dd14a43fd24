// `@hvilina/types/driver`: the contract without the back office, which the phone would bundle and build at each launch.
export * from './carProtocol'
export * from './common'
export * from './driver'
export * from './driverErrors'
export * from './endpoint'
