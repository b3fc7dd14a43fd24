import type { common as english } from '../en/common'
import type { Translation } from '../translation'

export const common: Translation<typeof english> = {
  'error.invalid_input': 'Запыт складзены няправільна. %{problem}',
  'error.unreadable_request': 'Не ўдалося прачытаць запыт. Праверце адрас, тып змесціва і цела запыту.',
  'error.not_signed_in': 'Увайдзіце, каб працягнуць.',
  'error.forbidden': 'У вас няма правоў на гэта дзеянне.',
  'error.not_found': 'Нічога не знайшлі.',
  'error.too_large': 'Занадта вялікі памер. Мяжа — %{limitKb} кБ.',
  'error.too_many_requests': 'Занадта шмат спроб. Паўтарыце праз %{minutes} хв.',
  'error.not_ready': 'Сервер не можа звязацца з базай даных.',
  'error.server_error': 'У нас нешта зламалася. Паспрабуйце яшчэ раз.',
}
