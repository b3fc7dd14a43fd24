import { fixedColours } from '@hvilina/theme'
import type { Rating } from '@hvilina/types'
import { Rating as Stars } from '@mui/material'
import type { ReactNode } from 'react'
import Quote from '../Quote'
import Panel from '@/components/layout/Panel'
import { strings } from '@/lang/support/story'

const RatingPanel = ({ rating: { stars, comment } }: { rating: Rating }): ReactNode => (
  <Panel title={strings.RATING} actions={<Stars readOnly value={stars} sx={{ color: fixedColours.star }} />}>
    {comment && <Quote>{comment}</Quote>}
  </Panel>
)

export default RatingPanel
