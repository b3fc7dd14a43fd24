import { cardApi, type NewCard, newCardSchema } from '@hvilina/types/driver'
import { useMutation } from '@tanstack/react-query'
import { type ReactElement, useEffect, useState } from 'react'
import { StyleSheet } from 'react-native'
import EmptyState from '@/components/layout/EmptyState'
import QueryView from '@/components/layout/QueryView'
import Icon from '@/components/ui/Icon'
import Row from '@/components/ui/Row'
import Text from '@/components/ui/Text'
import { GUTTER } from '@/config/theme'
import useAdapters from '@/hooks/useAdapters'
import { useScheme } from '@/hooks/useColours'
import useT from '@/hooks/useT'
import { call } from '@/services/apiClient'

/** The bank's pages may post other things too. */
const readCard = (message: string): NewCard | undefined => {
  try {
    return newCardSchema.parse(JSON.parse(message))
  } catch {
    return undefined
  }
}

/** The payment provider's own card form. Its address is asked for once, so that nothing reloads a page that is half filled in. */
const ProviderForm = ({ onCard }: { onCard: (card: NewCard) => void }): ReactElement => {
  const t = useT()
  const theme = useScheme()
  const { CardForm } = useAdapters()
  const { data, error, mutate: open } = useMutation({ mutationFn: () => call(cardApi.form, { query: { theme } }) })
  const [brokenUrl, setBrokenUrl] = useState<string | null>(null)
  useEffect(() => open(), [open])

  const onMessage = (message: string): void => {
    const card = readCard(message)
    if (card) {
      onCard(card)
    }
  }

  if (data?.url === brokenUrl) {
    const retry = { label: t('common.retry'), onPress: open }
    return <EmptyState icon="alert-circle-outline" tone="warning" title={t('common.notLoaded')} text={t('billing.cards.formFailed')} action={retry} />
  }
  return (
    <QueryView query={{ data, error, refetch: open }}>
      {({ url }) => (
        <>
          <Row style={styles.note}>
            <Icon name="lock-outline" size={18} tone="success" />
            <Text variant="caption">{t('billing.cards.secure')}</Text>
          </Row>
          <CardForm url={url} title={t('billing.cards.form')} onMessage={onMessage} onError={() => setBrokenUrl(url)} />
        </>
      )}
    </QueryView>
  )
}

const styles = StyleSheet.create({
  note: { paddingHorizontal: GUTTER, paddingBottom: 8 },
})

export default ProviderForm
