import { type ReactElement, useEffect, useRef } from 'react'
import type { CardFormProps } from '@/ports'

/** A browser tells a page nothing of a frame that failed to load, so `onError` is never called. */
const CardForm = ({ url, title, onMessage }: CardFormProps): ReactElement => {
  const frame = useRef<HTMLIFrameElement>(null)

  useEffect(() => {
    const relay = ({ source, data }: MessageEvent): void => {
      if (source === frame.current?.contentWindow) {
        onMessage(data)
      }
    }
    window.addEventListener('message', relay)
    return () => window.removeEventListener('message', relay)
  }, [onMessage])

  return <iframe ref={frame} className="card-form" src={url} title={title} />
}

export default CardForm
