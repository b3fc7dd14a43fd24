import Add from '@mui/icons-material/Add'
import type { ComponentProps, ReactNode } from 'react'
import DialogButton from '@/components/forms/DialogButton'

const AddButton = (props: ComponentProps<typeof DialogButton>): ReactNode => <DialogButton variant="contained" startIcon={<Add />} {...props} />

export default AddButton
