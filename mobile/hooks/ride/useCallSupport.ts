import { formatPhone } from '@hvilina/format'
import { Linking } from 'react-native'
import useSettings from '@/hooks/useSettings'
import useT from '@/hooks/useT'
import * as toast from '@/utils/toast'

interface CallSupport {
  /** As people read it, and never broken across lines. */
  phone: string
  label: string
  onPress: () => void
}

const useCallSupport = (): CallSupport => {
  const t = useT()
  const { supportPhone } = useSettings().country
  const phone = formatPhone(supportPhone).replaceAll(' ', '\u00a0')
  return {
    phone,
    label: t('ride.help.call'),
    onPress: () => void Linking.openURL(`tel:${supportPhone}`).catch(() => toast.info(t('ride.help.noDialler', { phone }))),
  }
}

export default useCallSupport
