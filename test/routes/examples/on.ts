/** The example of a request that names one thing of the scene in its path. */
export const on = (thing: string, body?, query?) => async (scene) => ({ params: { id: (await scene[thing]()).id }, body, query })
