import type en from '../en/map'
import type { Translation } from '../translation'

const map: Translation<typeof en> = {
  carPin: '%{model}, %{carClass}, %{plate}',
}

export default map
