const disputes = {} as const

export default disputes
