export const radar = {}
