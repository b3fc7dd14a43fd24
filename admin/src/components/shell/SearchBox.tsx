import { formatPhone, type Formatter } from '@hvilina/format'
import { searchApi, type SearchHit, searchTextSchema } from '@hvilina/types'
import Search from '@mui/icons-material/Search'
import { Autocomplete, ListItemText, TextField } from '@mui/material'
import { type ReactNode, useState } from 'react'
import { useNavigate } from 'react-router-dom'
import { colours } from '@/config/theme'
import { useOffice } from '@/context/OfficeContext'
import useApi from '@/hooks/useApi'
import useSettled from '@/hooks/useSettled'
import { strings } from '@/lang/search'
import { terms } from '@/lang/terms'
import pageOf from '@/utils/pageOf'

const HIT_LOOK = { my: 0, '.MuiListItemText-primary': { fontWeight: 700 } }

const wordsFor = (hit: SearchHit, format: Formatter): { primary: string, secondary: string } => {
  switch (hit.kind) {
    case 'driver':
      return { primary: hit.fullName ?? terms.userStatus.guest, secondary: formatPhone(hit.phone) }
    case 'car':
      return { primary: hit.plate, secondary: hit.model }
    case 'rental':
      return {
        primary: hit.receiptNumber ? strings.RECEIPT(hit.receiptNumber) : strings.RENTAL(hit.number),
        secondary: format.dateTime(hit.bookedAt),
      }
  }
}

const SearchBox = (): ReactNode => {
  const { format } = useOffice()
  const navigate = useNavigate()
  const [typed, setTyped] = useState('')
  const text = searchTextSchema.safeParse(typed).data ?? ''
  const paused = useSettled(text) === text
  const hits = useApi(searchApi.find, { query: { text }, enabled: paused && text !== '' })

  return (
    <Autocomplete<SearchHit>
      options={hits.data ?? []}
      value={null}
      inputValue={typed}
      open={text !== ''}
      loading={hits.isPending}
      noOptionsText={hits.error?.message ?? strings.NOTHING}
      onInputChange={(_, value, cause) => setTyped(cause === 'input' ? value : '')}
      onClose={(_, cause) => cause === 'escape' && setTyped('')}
      onChange={(_, hit) => hit && navigate(pageOf(hit))}
      filterOptions={(all) => all}
      groupBy={({ kind }) => strings.KINDS[kind]}
      getOptionKey={({ id }) => id}
      getOptionLabel={(hit) => wordsFor(hit, format).primary}
      renderOption={({ key, ...props }, hit) => <li key={key} {...props}><ListItemText {...wordsFor(hit, format)} sx={HIT_LOOK} /></li>}
      renderInput={({ InputProps, inputProps, ...props }) => (
        <TextField
          {...props}
          placeholder={strings.SEARCH}
          slotProps={{
            input: { ...InputProps, startAdornment: <Search fontSize="small" sx={{ ml: 1, color: colours.muted }} /> },
            htmlInput: { ...inputProps, 'aria-label': strings.SEARCH },
          }}
        />
      )}
      slotProps={{ listbox: { sx: { maxHeight: '70vh' } } }}
      size="small"
      forcePopupIcon={false}
      autoHighlight
      sx={{
        flex: '0 1 460px',
        minWidth: 200,
        '.MuiOutlinedInput-root': { borderRadius: 5, height: 40 },
        '.MuiOutlinedInput-root:not(.Mui-focused) fieldset': { borderColor: 'transparent' },
        'input::placeholder': { color: colours.muted, opacity: 1, fontSize: '0.8125rem' },
      }}
    />
  )
}

export default SearchBox
