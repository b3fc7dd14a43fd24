import { officeSessionApi } from '@hvilina/types'
import { Typography } from '@mui/material'
import type { ReactNode } from 'react'
import { Form, SubmitButton } from '@/components/forms/Form'
import TextInput from '@/components/forms/TextInput'
import Doorway from '@/components/shell/Doorway'
import CodeInput from '@/components/staff/CodeInput'
import { strings } from '@/lang/staff/signIn'
import * as SessionService from '@/services/SessionService'

const SignIn = (): ReactNode => (
  <Doorway title={strings.TITLE}>
    <Form
      schema={officeSessionApi.signIn.body}
      onSubmit={SessionService.signIn}
      footer={<SubmitButton size="large">{strings.SIGN_IN}</SubmitButton>}
    >
      <TextInput name="email" label={strings.EMAIL} type="email" autoComplete="username" autoFocus />
      <TextInput name="password" label={strings.PASSWORD} type="password" autoComplete="current-password" />
      <CodeInput />
    </Form>
    <Typography variant="body2" color="textSecondary">{strings.LOST}</Typography>
  </Doorway>
)

export default SignIn
