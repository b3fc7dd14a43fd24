import { SECOND_MS } from '@hvilina/rules'
import { useEffect, useReducer } from 'react'
import { serverNow } from '@/services/serverClock'

/** The server's time. The component is drawn again every second, so call it in the smallest one that shows a time. */
const useNow = (): number => {
  const [, tick] = useReducer((ticks: number) => ticks + 1, 0)
  useEffect(() => {
    const timer = setInterval(tick, SECOND_MS)
    return () => clearInterval(timer)
  }, [])
  return serverNow()
}

export default useNow
