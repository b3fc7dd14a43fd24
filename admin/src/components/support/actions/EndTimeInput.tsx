import type { StoryEntry } from '@hvilina/types'
import { Chip, Stack } from '@mui/material'
import type { ReactNode } from 'react'
import { useController } from 'react-hook-form'
import DateTimeInput from '@/components/forms/DateTimeInput'
import type { InputProps } from '@/components/forms/TextInput'
import { useOffice } from '@/context/OfficeContext'
import { strings } from '@/lang/support/actions'

interface Moment {
  label: string
  at: string
}

/** The moments at which the driver may really have finished: the car has not moved since any of them. */
const likelyEnds = (timeline: StoryEntry[]): Moment[] => {
  const lastMoved = timeline.findLast((entry) => entry.kind === 'step' && entry.step === 'last_moved')
  const atRest = timeline.filter(({ at }) => !lastMoved || at >= lastMoved.at)
  const parked = atRest.findLast((entry) => entry.kind === 'step' && entry.step === 'parked')
  const tried = atRest.find((entry) => entry.kind === 'command' && entry.command === 'end' && entry.status !== 'confirmed')
  return ([[strings.LAST_MOVED, lastMoved], [strings.PARKED, parked], [strings.TRIED_TO_END, tried]] as const)
    .flatMap(([label, entry]) => (entry ? [{ label, at: entry.at }] : []))
}

/** A time to type, or to take from the rental's record with one click. */
const EndTimeInput = ({ timeline, ...input }: InputProps & { timeline: StoryEntry[] }): ReactNode => {
  const { format } = useOffice()
  const { field } = useController({ name: input.name })
  return (
    <Stack direction="row" flexWrap="wrap" gap={1}>
      <DateTimeInput {...input} />
      {likelyEnds(timeline).map(({ label, at }) => (
        <Chip
          key={label}
          label={`${label} · ${format.time(at)}`}
          color="primary"
          variant={field.value === at ? 'filled' : 'outlined'}
          onClick={() => field.onChange(at)}
        />
      ))}
    </Stack>
  )
}

export default EndTimeInput
