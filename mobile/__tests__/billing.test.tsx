import { BELARUS } from '@hvilina/types/driver'
import { NavigationContainer } from '@react-navigation/native'
import { QueryClientProvider } from '@tanstack/react-query'
import { fireEvent, render, screen, waitFor } from '@testing-library/react-native'
import { WebView } from 'react-native-webview'
import ProviderForm from '@/components/billing/cards/ProviderForm'
import BuyPassButton from '@/components/billing/tariffs/BuyPassButton'
import CardForm from '@/device/CardForm'
import { AdaptersContext } from '@/hooks/useAdapters'
import { setAddress } from '@/services/apiClient'
import { queryClient } from '@/services/queries'
import { deliverPurchase, keepPurchase } from '@/stores/purchaseStore'
import { TARIFFS } from './support/catalogue'
import { answer, DROP, scriptedServer } from './support/scriptedServer'

const server = scriptedServer()

const show = (element, adapters) => render(
  <AdaptersContext value={adapters}>
    <QueryClientProvider client={queryClient}><NavigationContainer>{element}</NavigationContainer></QueryClientProvider>
  </AdaptersContext>,
)

beforeEach(() => {
  queryClient.clear()
  setAddress(server.url)
})

test('the web view hands over a card and nothing else, and a form that failed to load is asked for anew', async () => {
  const card = { providerToken: 'token', brand: 'Visa', last4: '4242', expMonth: 3, expYear: 2030 }
  const onCard = jest.fn()
  server.routes['POST /cards/form?theme=light'] = (req, res) => answer({ url: `https://bank.example/${server.seen.length}` })(req, res)
  const webView = () => waitFor(() => screen.UNSAFE_getByType(WebView))
  show(<ProviderForm onCard={onCard} />, { CardForm })

  for (const data of ['ready', '{"height":400}', JSON.stringify(card)]) {
    fireEvent(await webView(), 'message', { nativeEvent: { data } })
  }
  expect(onCard.mock.calls).toEqual([[card]])

  fireEvent(await webView(), 'error')
  fireEvent.press(screen.getByRole('button', { name: 'Try again' }))
  expect((await webView()).props.source).toEqual({ uri: 'https://bank.example/2' })
})

test('a build with no purchase service says that Passes are not on sale, though the server sells them', async () => {
  server.routes['GET /settings'] = answer({ country: BELARUS, passesOnSale: true })
  const button = <BuyPassButton tariff={TARIFFS.find(({ kind }) => kind === 'pass')} />
  show(button, { purchases: { buyPass: jest.fn() } })
  expect(await screen.findByRole('button', { name: 'Sign in to buy a Pass' })).toBeEnabled()

  show(button, {})
  expect(screen.getByRole('button', { name: /^Buy a Pass/ })).toBeDisabled()
  expect(screen.getByText('Passes are not on sale in the app at the moment.')).toBeVisible()
})

test.each([
  ['no answer', true, DROP],
  ['a store that is down', true, answer({ code: 'store_down', message: 'Later' }, 503)],
  ['a refusal for good', false, answer({ code: 'purchase_unconfirmed', message: 'No' }, 400)],
  ['its Pass', false, answer({})],
])('a store receipt that met %s is sent again: %s', async (_, sentAgain, firstAnswer) => {
  keepPurchase('buyer', { tariffId: 'pass', receipt: 'paid' })
  server.routes['POST /passes'] = firstAnswer
  await deliverPurchase('buyer').catch(() => undefined)

  server.routes['POST /passes'] = answer({})
  expect(await deliverPurchase('another user')).toBe(false)
  expect(await deliverPurchase('buyer')).toBe(sentAgain)
})
