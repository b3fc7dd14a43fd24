import { useSearchParams } from 'react-router-dom'

type Filters = Partial<Record<string, string>>

/** The filters in the URL. An empty value takes one away, and any change leads back to the list's first page. */
const useFilters = (): [Filters, (changes: Filters) => void] => {
  const [params, setParams] = useSearchParams()
  const change = (changes: Filters): void => {
    // `params` lags behind the address while a navigation renders, and two quick changes must both count.
    const next = { ...Object.fromEntries(new URLSearchParams(location.search)), ...changes, cursor: '' }
    setParams(Object.entries(next).filter(([, value]) => value), { replace: true })
  }
  return [Object.fromEntries(params), change]
}

export default useFilters
