import { officeSessionApi, PASSWORD_MIN_LENGTH, type ReplyOf } from '@hvilina/types'
import { Alert, Stack, Typography } from '@mui/material'
import { QRCodeSVG } from 'qrcode.react'
import type { ReactNode } from 'react'
import { useLocation, useNavigate } from 'react-router-dom'
import { Form, SubmitButton } from '@/components/forms/Form'
import TextInput from '@/components/forms/TextInput'
import Loaded from '@/components/layout/Loaded'
import Doorway from '@/components/shell/Doorway'
import CodeInput from '@/components/staff/CodeInput'
import { colours } from '@/config/theme'
import useApi from '@/hooks/useApi'
import { strings } from '@/lang/staff/join'
import { terms } from '@/lang/terms'
import * as JoinForm from '@/models/JoinForm'
import * as SessionService from '@/services/SessionService'

type EnrolmentProps = ReplyOf<typeof officeSessionApi.invitation> & { token: string }

const Enrolment = ({ token, operator, totpUri, totpSecret }: EnrolmentProps): ReactNode => {
  const navigate = useNavigate()
  return (
    <Form
      schema={JoinForm.schema}
      defaults={{ token }}
      onSubmit={({ repeated, ...body }) => SessionService.join(body).then(() => navigate('/', { replace: true }))}
      footer={<SubmitButton size="large">{strings.JOIN}</SubmitButton>}
    >
      <Typography variant="body2" color="textSecondary" mt={-2}>{operator.email} · {terms.role[operator.role]}</Typography>
      <input hidden readOnly autoComplete="username" value={operator.email} />
      <Typography variant="h3" component="h2">{strings.PASSWORD_STEP}</Typography>
      <TextInput
        name="password"
        label={strings.PASSWORD}
        hint={strings.PASSWORD_HINT(PASSWORD_MIN_LENGTH)}
        type="password"
        autoComplete="new-password"
      />
      <TextInput name="repeated" label={strings.REPEAT} type="password" autoComplete="new-password" />

      <Typography variant="h3" component="h2" mt={1}>{strings.AUTHENTICATOR_STEP}</Typography>
      <Stack direction="row" alignItems="center" gap={2.5} mb={1}>
        <QRCodeSVG value={totpUri} size={148} title={strings.QR_CODE} fgColor={colours.text} style={{ flexShrink: 0 }} />
        <Stack gap={1}>
          <Typography variant="body2" color="textSecondary">{strings.SCAN}</Typography>
          <code>{totpSecret.match(/.{4}/g)?.join(' ')}</code>
        </Stack>
      </Stack>
      <CodeInput />
    </Form>
  )
}

/** Where an invitation's link leads. */
const Join = (): ReactNode => {
  const token = useLocation().hash.slice(1)
  const invitation = useApi(officeSessionApi.invitation, { body: { token }, staleTime: 'static' })
  return (
    <Doorway title={strings.TITLE}>
      {invitation.error?.code === 'invitation_void'
        ? <Alert severity="warning">{invitation.error.message}</Alert>
        : <Loaded query={invitation}>{(invited) => <Enrolment {...invited} token={token} />}</Loaded>}
    </Doorway>
  )
}

export default Join
