import { MenuItem, Stack, TextField, type TextFieldProps } from '@mui/material'
import { type ReactNode, useEffect, useEffectEvent, useState } from 'react'
import useFilters from '@/hooks/useFilters'
import useSettled from '@/hooks/useSettled'
import { strings } from '@/lang/common'

interface FilterProps {
  /** Its name in the URL and in the endpoint's query. */
  name: string
  label: string
}

export const FilterBar = ({ children }: { children: ReactNode }): ReactNode => (
  <Stack direction="row" flexWrap="wrap" alignItems="center" gap={1.5} pt={0.5}>{children}</Stack>
)

/** `options` are labels by value. */
export const SelectFilter = ({ name, label, options }: FilterProps & { options: Record<string, string> }): ReactNode => {
  const [{ [name]: value = '' }, setFilters] = useFilters()
  return (
    <TextField
      select
      label={label}
      value={Object.hasOwn(options, value) ? value : ''}
      onChange={({ target }) => setFilters({ [name]: target.value })}
      slotProps={{ select: { displayEmpty: true }, inputLabel: { shrink: true } }}
      sx={{ minWidth: 160 }}
    >
      <MenuItem value="">{strings.ALL}</MenuItem>
      {Object.entries(options).map(([option, text]) => <MenuItem key={option} value={option}>{text}</MenuItem>)}
    </TextField>
  )
}

/** Reaches the URL once typing pauses. */
export const TextFilter = ({ name, ...props }: FilterProps & Pick<TextFieldProps, 'type' | 'placeholder'>): ReactNode => {
  const [{ [name]: applied = '' }, setFilters] = useFilters()
  const [draft, setDraft] = useState<string | null>(null)
  const settled = useSettled(draft)
  const apply = useEffectEvent((value: string) => setFilters({ [name]: value }))
  useEffect(() => {
    if (settled !== null) {
      apply(settled)
    }
  }, [settled])
  if (draft === applied) {
    setDraft(null)
  }
  return (
    <TextField
      type="search"
      value={draft ?? applied}
      onChange={({ target }) => setDraft(target.value)}
      slotProps={{ inputLabel: { shrink: true } }}
      sx={{
        ...(props.type === 'date' ? { width: 164 } : { flex: '1 1 160px', maxWidth: 260 }),
        input: { color: draft ?? applied ? 'text.primary' : 'text.secondary' },
      }}
      {...props}
    />
  )
}

export const PeriodFilter = (): ReactNode => (
  <>
    <TextFilter name="from" label={strings.FROM} type="date" />
    <TextFilter name="to" label={strings.TO} type="date" />
  </>
)
