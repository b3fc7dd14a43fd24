import { LIMITS } from '@hvilina/rules'
import { applicationSchema } from '@hvilina/types/driver'
import type { ReactElement } from 'react'
import { StyleSheet } from 'react-native'
import TextField from '@/components/form/TextField'
import PhotoSlot from '@/components/photo/PhotoSlot'
import Icon from '@/components/ui/Icon'
import Row from '@/components/ui/Row'
import Text from '@/components/ui/Text'
import type { ApplicationForm } from '@/hooks/account/useApplicationForm'
import useT from '@/hooks/useT'
import DateField from './DateField'

const ApplicationFields = ({ form: { field, today } }: { form: ApplicationForm }): ReactElement => {
  const t = useT()
  return (
    <>
      <TextField
        {...field('fullName')}
        placeholder={t('account.registration.nameHint')}
        maxLength={applicationSchema.shape.fullName.maxLength ?? undefined}
        autoComplete="name"
        autoCapitalize="words"
        autoCorrect={false}
      />
      <DateField {...field('birthDate')} today={today} yearsBack={30} />
      <TextField
        {...field('licenceNumber')}
        placeholder={t('account.registration.numberHint', LIMITS)}
        maxLength={applicationSchema.shape.licenceNumber.maxLength ?? undefined}
        autoComplete="off"
        autoCapitalize="characters"
        autoCorrect={false}
      />
      <DateField {...field('licenceIssued')} today={today} yearsBack={5} />
      <Row style={styles.top}>
        <PhotoSlot slot="licence" label={t('account.fields.licence')} source="library" style={styles.slot} />
        <PhotoSlot slot="selfie" label={t('account.fields.selfie')} prompt={t('account.registration.selfiePrompt')} source="front" style={styles.slot} />
      </Row>
      <Row style={styles.top}>
        <Icon name="shield-lock-outline" size={18} tone="muted" />
        <Text variant="caption">{t('account.registration.privacy')}</Text>
      </Row>
    </>
  )
}

const styles = StyleSheet.create({
  top: { alignItems: 'flex-start', marginTop: 4 },
  slot: { flex: 1 },
})

export default ApplicationFields
