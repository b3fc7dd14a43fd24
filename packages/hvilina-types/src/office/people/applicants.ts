import { z } from 'zod'
import { byIdSchema, countSchema, idSchema, instantSchema, pageSchema } from '../../common'
import type { Api } from '../../endpoint'
import { listQuerySchema } from '../lists'
import { reasonedSchema } from '../roles'
import { queueSizeSchema } from '../staff/shared'

const applicantSchema = z.object({ id: idSchema, fullName: z.string(), appliedAt: instantSchema })
export type Applicant = z.infer<typeof applicantSchema>

const applicantQuerySchema = listQuerySchema(['appliedAt'], 'asc')
export type ApplicantQuery = z.infer<typeof applicantQuerySchema>

/** `revision` is that of the driver's file which the operator saw. */
const decisionSchema = reasonedSchema.extend({ revision: countSchema })
export type Decision = z.infer<typeof decisionSchema>

export const applicantApi = {
  list: {
    method: 'get',
    path: '/office/applicants',
    summary: 'The applications that wait, oldest first',
    query: applicantQuerySchema,
    reply: pageSchema(applicantSchema),
  },
  count: { method: 'get', path: '/office/applicants/count', summary: 'How many applications wait', reply: queueSizeSchema },
  approve: {
    method: 'post',
    path: '/office/applicants/:id/approval',
    summary: 'Approve an application',
    params: byIdSchema,
    body: decisionSchema,
  },
  reject: {
    method: 'post',
    path: '/office/applicants/:id/rejection',
    summary: 'Reject an application. The applicant reads the reason',
    params: byIdSchema,
    body: decisionSchema,
  },
} as const satisfies Api
