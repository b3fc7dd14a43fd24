import { promisify } from 'node:util'
import type { Endpoint, Language } from '@hvilina/types'
import express, { type Request, type Response } from 'express'
import multer from 'multer'
import { z } from 'zod'
import AppError from '../utils/AppError'

const BODY_BYTES = 16 * 1024
const SHOWN_ISSUES = 5

const ISSUE_WORDS = { en: z.locales.en().localeError, ru: z.locales.ru().localeError, be: z.locales.be().localeError }

const parse = (schema: z.ZodType | undefined, value: unknown, language: Language): unknown => {
  const result = schema?.safeParse(value, { error: ISSUE_WORDS[language] })
  if (result?.error) {
    const issues = result.error.issues.slice(0, SHOWN_ISSUES).map(({ path, message }) => ({ field: path.join('.') || 'body', message }))
    throw new AppError('invalid_input', { issues, problem: issues.map(({ field, message }) => `${field}: ${message}`).join('; ') })
  }
  return result?.data
}

const uploadSchema = z.object({ file: z.object({ buffer: z.unknown() }) }).transform(({ file }) => file.buffer)

type BodyReader = (req: Request, res: Response) => Promise<unknown>

const bodyReader = ({ uploadBytes, bodyBytes = BODY_BYTES }: Endpoint): BodyReader => {
  const read = promisify(uploadBytes
    ? multer({ limits: { fileSize: uploadBytes, files: 1, fields: 0 } }).single('file')
    : express.json({ limit: bodyBytes })) as BodyReader
  return (req, res) => read(req, res).catch((error: { status?: number, code?: string }) => {
    throw error.status === 413 || error.code === 'LIMIT_FILE_SIZE'
      ? new AppError('too_large', { limitKb: Math.floor((uploadBytes ?? bodyBytes) / 1024) })
      : new AppError('unreadable_request')
  })
}

type InputReader = (req: Request, res: Response, language: Language) => Promise<object>

/** Reads and checks the parts of a request that its endpoint declares, and no others. */
const inputReader = (endpoint: Endpoint): InputReader => {
  const readBody = bodyReader(endpoint)
  return async (req, res, language) => {
    const params = endpoint.params?.safeParse(req.params)
    if (params?.error) {
      throw new AppError('not_found')
    }
    if (endpoint.body || endpoint.uploadBytes) {
      await readBody(req, res)
    }
    return {
      params: params?.data,
      query: endpoint.query && parse(endpoint.query, req.query, language),
      body: parse(endpoint.body, req.body, language),
      file: endpoint.uploadBytes && parse(uploadSchema, { file: req.file }, language),
    }
  }
}

export default inputReader
