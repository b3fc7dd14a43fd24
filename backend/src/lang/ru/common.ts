import type { common as english } from '../en/common'
import type { Translation } from '../translation'

export const common: Translation<typeof english> = {
  'error.invalid_input': 'Запрос составлен неверно. %{problem}',
  'error.unreadable_request': 'Не удалось прочитать запрос. Проверьте адрес, тип содержимого и тело запроса.',
  'error.not_signed_in': 'Войдите, чтобы продолжить.',
  'error.forbidden': 'У вас нет прав на это действие.',
  'error.not_found': 'Ничего не нашли.',
  'error.too_large': 'Слишком большой размер. Предел — %{limitKb} кБ.',
  'error.too_many_requests': 'Слишком много попыток. Повторите через %{minutes} мин.',
  'error.not_ready': 'Сервер не может связаться с базой данных.',
  'error.server_error': 'У нас что-то сломалось. Попробуйте ещё раз.',
}
