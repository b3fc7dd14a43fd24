import { createFormatter, type Formatter } from '@hvilina/format'
import { useLanguage } from '@/stores/languageStore'
import useSettings from './useSettings'

const formatters = new Map<string, Formatter>()

const useFormat = (): Formatter => {
  const language = useLanguage()
  const { country } = useSettings()
  const key = [language, country.currencySign, country.timeZone].join()
  const formatter = formatters.get(key) ?? createFormatter(language, country)
  formatters.set(key, formatter)
  return formatter
}

export default useFormat
