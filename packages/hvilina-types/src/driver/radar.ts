export const radarApi = {} as const
