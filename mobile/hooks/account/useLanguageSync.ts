import { accountApi, type Language } from '@hvilina/types/driver'
import { useMutation } from '@tanstack/react-query'
import { useEffect } from 'react'
import useMe from '@/hooks/useMe'
import useOnline from '@/hooks/useOnline'
import { call } from '@/services/apiClient'
import { refresh } from '@/services/queries'
import { useLanguage } from '@/stores/languageStore'

/** Tells the server the app's language, which is the one that it then texts in. */
const useLanguageSync = (): void => {
  const shown = useLanguage()
  const stored = useMe().data?.language
  const online = useOnline()
  const { mutate: store } = useMutation({
    mutationFn: (language: Language) => call(accountApi.setPreferences, { body: { language } }),
    onSuccess: () => refresh(accountApi.me),
  })

  useEffect(() => {
    if (online && stored && stored !== shown) {
      store(shown)
    }
  }, [online, shown, store, stored])
}

export default useLanguageSync
