import type { radar as english } from '../en/radar'
import type { Translation } from '../translation'

export const radar: Translation<typeof english> = {
  'notice.radar_match.title': 'Радар нашёл машину',
  'notice.radar_match.body': 'В %{metres} м свободна машина %{model}. Забронируйте, пока её не заняли.',
}
