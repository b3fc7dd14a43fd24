import type { radar as english } from '../en/radar'
import type { Translation } from '../translation'

export const radar: Translation<typeof english> = {
  'notice.radar_match.title': 'Радар знайшоў машыну',
  'notice.radar_match.body': 'За %{metres} м вольная машына %{model}. Забраніруйце, пакуль яе не занялі.',
}
