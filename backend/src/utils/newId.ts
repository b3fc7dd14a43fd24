import { customAlphabet } from 'nanoid'

/** 71 random bits: unguessable, and short enough to keep the car list small. */
const newId: () => string = customAlphabet('0123456789ABCDEFGHIJKLMNOPQRSTUVWXYZabcdefghijklmnopqrstuvwxyz', 12)

export default newId
