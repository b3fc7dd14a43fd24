import { NOTE_MAX_LENGTH } from '@hvilina/types/driver'
import type { ReactElement } from 'react'
import TextField from '@/components/form/TextField'
import Button from '@/components/ui/Button'
import Card from '@/components/ui/Card'
import Text from '@/components/ui/Text'
import type { RatingForm } from '@/hooks/ride/useRatingForm'
import useT from '@/hooks/useT'
import Stars from './Stars'

const RatingCard = ({ form }: { form: RatingForm }): ReactElement => {
  const t = useT()
  return (
    <Card>
      <Text variant="strong" align="center" aria-live="polite">{t(form.saved ? 'ride.rating.thanks' : 'ride.rating.title')}</Text>
      <Stars value={form.stars} onChange={form.rate} />
      {form.stars > 0 && (
        <>
          <TextField label={t('ride.rating.comment')} value={form.comment} onChangeText={form.type} maxLength={NOTE_MAX_LENGTH} multiline />
          {!form.saved && <Button kind="secondary" label={t('ride.rating.send')} busy={form.sending} onPress={form.send} />}
        </>
      )}
    </Card>
  )
}

export default RatingCard
