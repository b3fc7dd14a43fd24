import { helpApi, LANGUAGES, pricingApi } from '@hvilina/types'
import { Box, Stack, Typography } from '@mui/material'
import type { ReactNode } from 'react'
import DialogButton from '@/components/forms/DialogButton'
import ReasonDialog from '@/components/forms/ReasonDialog'
import TextInput from '@/components/forms/TextInput'
import Loaded from '@/components/layout/Loaded'
import Panel from '@/components/layout/Panel'
import { colours } from '@/config/theme'
import useApi from '@/hooks/useApi'
import { strings } from '@/lang/pricing/insurance'
import { strings as pricing } from '@/lang/pricing/pricing'
import { call } from '@/services/apiClient'

const InsuranceText = (): ReactNode => {
  const help = useApi(helpApi.texts)

  const edit = (close: () => void): ReactNode => (
    <ReasonDialog
      title={strings.TITLE}
      done={strings.SAVED}
      width="md"
      schema={pricingApi.setInsurance.body}
      defaults={{ texts: help.data?.insurance }}
      onSubmit={(body) => call(pricingApi.setInsurance, { body })}
      onClose={close}
    >
      {LANGUAGES.map((each) => <TextInput key={each} name={`texts.${each}`} label={pricing.IN_LANGUAGE[each]} multiline minRows={4} />)}
    </ReasonDialog>
  )

  return (
    <Panel title={strings.TITLE} actions={help.data && <DialogButton variant="contained" dialog={edit} />}>
      <Typography variant="body2" color="textSecondary">{strings.HINT}</Typography>
      <Loaded query={help}>
        {({ insurance }) => (
          <Box display="grid" gridTemplateColumns="repeat(auto-fit, minmax(260px, 1fr))" gap={1.5}>
            {LANGUAGES.map((each) => (
              <Stack key={each} gap={1} p={2} borderRadius={4} bgcolor={colours.page}>
                <Typography variant="h3">{pricing.IN_LANGUAGE[each]}</Typography>
                {insurance[each]
                  ? <Typography lang={each} variant="body2" whiteSpace="pre-line" sx={{ overflowWrap: 'anywhere' }}>{insurance[each]}</Typography>
                  : <Typography variant="body2" color="textSecondary">{strings.NOT_WRITTEN}</Typography>}
              </Stack>
            ))}
          </Box>
        )}
      </Loaded>
    </Panel>
  )
}

export default InsuranceText
