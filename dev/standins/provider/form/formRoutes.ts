import { createRequire } from 'node:module'
import path from 'node:path'
import { fileURLToPath } from 'node:url'
import type { FormRequest } from '@hvilina/backend/ports/index'
import express, { Router } from 'express'
import { z } from 'zod'
import type { Book } from '../book'
import { CARD_OUTCOMES, TEST_CARDS } from '../testCards'
import formPage from './formPage'

const FILES = fileURLToPath(new URL('public', import.meta.url))
const FONTS = path.dirname(createRequire(import.meta.url).resolve('@expo-google-fonts/manrope/package.json'))

const digitsOf = (typed: string): string => typed.replace(/\D/g, '')
const digits = (pattern: RegExp): z.ZodType<string> => z.string().transform(digitsOf).pipe(z.string().regex(pattern))

const typedCardSchema = z.object({
  number: z.string()
    .transform((typed) => CARD_OUTCOMES.find((outcome) => digitsOf(TEST_CARDS[outcome].number) === digitsOf(typed)))
    .pipe(z.enum(CARD_OUTCOMES)),
  expiry: digits(/^(0[1-9]|1[0-2])\d\d$/)
    .transform((typed) => ({ expMonth: Number(typed.slice(0, 2)), expYear: 2000 + Number(typed.slice(2)) }))
    .refine(({ expMonth, expYear }) => new Date(expYear, expMonth) > new Date()),
  code: digits(/^\d{3}$/),
})

/** The card form. Its script posts what was typed back to its own address, and gets the card's token or the fields at fault. */
const formRoutes = (forms: Map<string, FormRequest>, book: Book): Router => Router()
  .use(express.static(FILES))
  .use('/fonts', express.static(FONTS))
  .get('/forms/:id', (req, res, next) => {
    const form = forms.get(req.params.id)
    return form ? res.send(formPage(form)) : next()
  })
  .post('/forms/:id', async (req, res, next) => {
    const form = forms.get(req.params.id)
    const { data, error } = typedCardSchema.safeParse(req.body)
    if (!form) {
      return next()
    }
    return res.json(error
      ? { faults: error.issues.map((issue) => issue.path[0]) }
      : { faults: [], card: await book.addCard(form.customer, data.number, data.expiry) })
  })

export default formRoutes
