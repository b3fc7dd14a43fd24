import type { Position } from '@/ports'
import useHandset from '../useHandset'

const hasPermission = async (): Promise<boolean> => useHandset.getState().locationAllowed

const position: Position = {
  requestPermission: hasPermission,
  hasPermission,
  current: () => new Promise((resolve) => {
    const point = useHandset.getState().position
    if (point) {
      resolve(point)
    }
  }),
  watch: async (listener) => {
    position.current().then(listener)
    return useHandset.subscribe((now) => now.position && now.locationAllowed && listener(now.position))
  },
}

export default position
