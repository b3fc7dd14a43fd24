import ChevronLeft from '@mui/icons-material/ChevronLeft'
import ChevronRight from '@mui/icons-material/ChevronRight'
import { Button, Stack } from '@mui/material'
import { type ReactNode, useRef } from 'react'
import { useLocation, useSearchParams } from 'react-router-dom'
import { strings } from '@/lang/common'

/** Turns the pages of the list inside it. The cursor stands in the URL, and the ones before it in the history entry. */
const Pager = ({ next, children }: { next: string | null, children: ReactNode }): ReactNode => {
  const top = useRef<HTMLDivElement>(null)
  const [params, setParams] = useSearchParams()
  const trail: string[] = useLocation().state?.trail ?? []
  const cursor = params.get('cursor')

  const turnTo = (cursors: string[]): void => {
    const kept = [...params].filter(([name]) => name !== 'cursor')
    const last = cursors.at(-1)
    top.current?.scrollIntoView()
    setParams(last ? [...kept, ['cursor', last]] : kept, { state: { trail: cursors } })
  }

  return (
    <Stack ref={top} flex={1} gap={1} sx={{ scrollMarginTop: 160 }}>
      {children}
      {(cursor || next) && (
        <Stack direction="row" justifyContent="end" gap={1}>
          <Button startIcon={<ChevronLeft />} disabled={!cursor} onClick={() => turnTo(trail.slice(0, -1))}>{strings.PREVIOUS_PAGE}</Button>
          <Button endIcon={<ChevronRight />} disabled={!next} onClick={() => next && turnTo([...trail, next])}>{strings.NEXT_PAGE}</Button>
        </Stack>
      )}
    </Stack>
  )
}

export default Pager
