import { z } from 'zod'
import { strings } from '@/lang/validation'

const wordsFor: z.core.$ZodErrorMap = (issue) => {
  if (issue.input === undefined || issue.input === null || issue.input === '') {
    return strings.REQUIRED
  }
  switch (issue.code) {
    case 'too_small':
      return (issue.origin === 'string' ? strings.TOO_SHORT : strings.TOO_SMALL)(Number(issue.minimum))
    case 'too_big':
      return (issue.origin === 'string' ? strings.TOO_LONG : strings.TOO_BIG)(Number(issue.maximum))
    case 'invalid_type':
      return issue.expected === 'int' ? strings.NOT_WHOLE : strings.NOT_A_NUMBER
    default:
      return issue.code === 'invalid_format' && issue.format === 'email' ? strings.NOT_AN_EMAIL : strings.NOT_VALID
  }
}

// Forms are checked with the contract's own schemas. Zod's compiler would need `eval`, which the content security policy forbids.
z.config({ customError: wordsFor, jitless: true })
