import LogoutOutlined from '@mui/icons-material/LogoutOutlined'
import TranslateOutlined from '@mui/icons-material/TranslateOutlined'
import { Avatar, Box, ButtonBase, ListItemIcon, Menu, MenuItem, Typography } from '@mui/material'
import { type ReactNode, useState } from 'react'
import { colours } from '@/config/theme'
import { useOffice } from '@/context/OfficeContext'
import useAction from '@/hooks/useAction'
import { strings } from '@/lang/shell'
import { terms } from '@/lang/terms'
import * as SessionService from '@/services/SessionService'
import { switchLanguage } from '@/utils/language'

const AccountMenu = (): ReactNode => {
  const { operator } = useOffice()
  const [anchor, setAnchor] = useState<HTMLElement | null>(null)
  const signOut = useAction(SessionService.signOut)
  return (
    <>
      <ButtonBase
        title={operator.name}
        aria-haspopup="menu"
        onClick={({ currentTarget }) => setAnchor(currentTarget)}
        sx={{ justifyContent: 'start', textAlign: 'start', gap: 1.25, p: 0.625, borderRadius: 3, '&:hover': { bgcolor: colours.page } }}
      >
        <Avatar aria-hidden sx={{ width: 34, height: 34, typography: 'h3', bgcolor: colours.brandTint, color: colours.brand }}>
          {[...operator.name][0]}
        </Avatar>
        <Box className="label" minWidth={0}>
          <Typography variant="body2" fontWeight={700} noWrap>{operator.name}</Typography>
          <Typography variant="body2" color="textSecondary" noWrap>{terms.role[operator.role]}</Typography>
        </Box>
      </ButtonBase>
      <Menu anchorEl={anchor} open={Boolean(anchor)} onClose={() => setAnchor(null)}>
        <MenuItem onClick={switchLanguage}>
          <ListItemIcon><TranslateOutlined fontSize="small" /></ListItemIcon>
          {strings.OTHER_LANGUAGE}
        </MenuItem>
        <MenuItem onClick={() => signOut.mutate()}>
          <ListItemIcon><LogoutOutlined fontSize="small" /></ListItemIcon>
          {strings.SIGN_OUT}
        </MenuItem>
      </Menu>
    </>
  )
}

export default AccountMenu
