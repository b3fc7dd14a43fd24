import { isUtf8 } from 'node:buffer'
import AppError from '../../utils/AppError'

/** The text of an uploaded file, without its byte-order mark. */
const decodeFile = (file: Uint8Array): string => {
  if (!isUtf8(file)) {
    throw new AppError('not_utf8')
  }
  return new TextDecoder().decode(file)
}

export default decodeFile
