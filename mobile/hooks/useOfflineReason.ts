import useOnline from './useOnline'
import useT from './useT'

/** The `reason` of a button that needs the server; null while the phone has a network. */
const useOfflineReason = (): string | null => {
  const t = useT()
  return useOnline() ? null : t('common.needsConnection')
}

export default useOfflineReason
