import MoreHoriz from '@mui/icons-material/MoreHoriz'
import { IconButton, Menu, MenuItem } from '@mui/material'
import { type ReactNode, useState } from 'react'
import { strings } from '@/lang/common'

interface RowMenuProps {
  /** Names the row for a screen reader. */
  of: string
  /** By the words of the item that opens each. */
  dialogs: Record<string, (close: () => void) => ReactNode>
}

const RowMenu = ({ of, dialogs }: RowMenuProps): ReactNode => {
  const [anchor, setAnchor] = useState<HTMLElement | null>(null)
  const [chosen, setChosen] = useState('')
  const choose = (label: string): void => {
    setAnchor(null)
    setChosen(label)
  }
  return (
    <>
      <IconButton aria-label={`${strings.ACTIONS}: ${of}`} aria-haspopup="menu" onClick={({ currentTarget }) => setAnchor(currentTarget)}>
        <MoreHoriz />
      </IconButton>
      <Menu anchorEl={anchor} open={Boolean(anchor)} onClose={() => setAnchor(null)}>
        {Object.keys(dialogs).map((label) => <MenuItem key={label} onClick={() => choose(label)}>{label}</MenuItem>)}
      </Menu>
      {dialogs[chosen]?.(() => setChosen(''))}
    </>
  )
}

export default RowMenu
