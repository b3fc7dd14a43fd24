import { byIdSchema } from '../../common'
import type { Api } from '../../endpoint'

export const photoApi = {
  upload: { method: 'post', path: '/photos', summary: 'Store one private photo', uploadBytes: 10 * 1024 * 1024, reply: byIdSchema },
  download: { method: 'get', path: '/photos/:id', summary: 'A photo, to its owner', params: byIdSchema, download: 'image/jpeg' },
} as const satisfies Api
