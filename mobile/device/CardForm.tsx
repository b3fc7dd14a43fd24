import type { ReactElement } from 'react'
import { WebView } from 'react-native-webview'
import type { CardFormProps } from '@/ports'

/** Incognito, so that nothing typed into the provider's page stays on the phone. */
const CardForm = ({ url, title, onMessage, onError }: CardFormProps): ReactElement => (
  <WebView
    source={{ uri: url }}
    accessibilityLabel={title}
    incognito
    startInLoadingState
    onMessage={({ nativeEvent }) => onMessage(nativeEvent.data)}
    onError={onError}
    onHttpError={onError}
  />
)

export default CardForm
