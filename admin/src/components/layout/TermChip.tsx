import type { Tone } from '@hvilina/theme'
import type { ReactNode } from 'react'
import StatusChip from '@/components/layout/StatusChip'
import TONES from '@/config/tones'
import { terms } from '@/lang/terms'

type Terms = typeof terms

/** A value of the contract, in its words and its colour. */
const TermChip = <Term extends keyof typeof TONES>({ term, value }: { term: Term, value: keyof Terms[Term] & string }): ReactNode => {
  const tones: Partial<Record<string, Tone>> = TONES[term]
  return <StatusChip label={String(terms[term][value])} tone={tones[value]} />
}

export default TermChip
