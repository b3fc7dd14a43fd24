import { Link } from '@mui/material'
import type { ReactNode } from 'react'
import { Link as RouterLink } from 'react-router-dom'

/** A link to another page. In a row that opens a page itself, the link wins. */
const PageLink = ({ to, children }: { to: string, children: ReactNode }): ReactNode => (
  <Link component={RouterLink} to={to} onClick={(click) => click.stopPropagation()}>{children}</Link>
)

export default PageLink
