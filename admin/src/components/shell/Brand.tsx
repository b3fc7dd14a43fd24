import { Stack, Typography } from '@mui/material'
import type { ReactNode } from 'react'
import logo from '@/assets/logo.svg'

const Brand = (): ReactNode => (
  <Stack direction="row" gap={1.5} alignItems="center">
    <img src={logo} alt="" width={34} height={34} />
    <Typography variant="h1" component="span" className="label">Hvilina</Typography>
  </Stack>
)

export default Brand
