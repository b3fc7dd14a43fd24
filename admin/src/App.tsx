import { CssBaseline, ThemeProvider } from '@mui/material'
import { QueryClientProvider } from '@tanstack/react-query'
import { lazy, type ReactNode, Suspense } from 'react'
import { createBrowserRouter, RouterProvider } from 'react-router-dom'
import { Slide, ToastContainer } from 'react-toastify'
import { Crashed, NoSuchPage, OnDuty } from '@/components/shell/deadEnds'
import { theme } from '@/config/theme'
import { strings } from '@/lang/shell'
import Office from '@/pages/Office'
import routes from '@/pages/routes'
import queryClient from '@/services/queryClient'

const Join = lazy(() => import('@/pages/staff/Join'))

const router = createBrowserRouter([{
  path: '/join',
  element: <Suspense><Join /></Suspense>,
  errorElement: <Crashed />,
}, {
  element: <Office />,
  errorElement: <Crashed />,
  children: [
    ...routes.map(({ path, duty, page: Page }) => ({ path, element: <OnDuty duty={duty}><Page /></OnDuty>, errorElement: <Crashed /> })),
    { path: '*', element: <NoSuchPage /> },
  ],
}], { basename: import.meta.env.BASE_URL })

const App = (): ReactNode => (
  <ThemeProvider theme={theme}>
    <CssBaseline />
    <QueryClientProvider client={queryClient}>
      <RouterProvider router={router} />
    </QueryClientProvider>
    <ToastContainer position="bottom-center" transition={Slide} aria-label={strings.MESSAGES} closeButton={false} closeOnClick hideProgressBar />
  </ThemeProvider>
)

export default App
