import './panel.css'
import { useQuery } from '@tanstack/react-query'
import type { ReactElement, ReactNode } from 'react'
import { consoleApi } from '../../console/consoleApi'
import Logo from './Logo'
import { useConsole } from './useConsole'

interface PanelProps {
  hint: string
  /** Two columns of cards. */
  children: [ReactNode, ReactNode]
}

const Panel = ({ hint, children }: PanelProps): ReactElement => {
  const call = useConsole()
  const { data: addresses, isError } = useQuery({ queryKey: ['addresses'], queryFn: () => call(consoleApi.addresses) })
  const links = Object.entries({ App: addresses?.app, 'Back office': addresses?.office })
    .filter(([, url]) => url && new URL(url).port !== location.port)

  return (
    <aside className="panel" aria-label="Dev console">
      <header>
        <Logo />
        <h1>Dev console</h1>
        {links.map(([name, url]) => <a key={name} href={url} target="_blank" rel="noreferrer">{name} ↗</a>)}
      </header>
      <p className="hint" role="status">{isError ? 'The dev stack has stopped. Start it again with npm run dev.' : hint}</p>
      <div className="columns">{children}</div>
    </aside>
  )
}

export default Panel
