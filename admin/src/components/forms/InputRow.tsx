import { Stack } from '@mui/material'
import type { ReactNode } from 'react'

const InputRow = ({ children }: { children: ReactNode }): ReactNode => <Stack direction={{ sm: 'row' }} gap={2.25}>{children}</Stack>

export default InputRow
