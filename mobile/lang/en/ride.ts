const ride = {} as const

export default ride
