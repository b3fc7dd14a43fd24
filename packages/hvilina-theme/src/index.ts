export * from './mapColours'
export * from './marks'
export * from './palette'
export * from './pins'
