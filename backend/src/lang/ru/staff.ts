import type { staff as english } from '../en/staff'
import type { Translation } from '../translation'

export const staff: Translation<typeof english> = {
  'error.wrong_sign_in': 'Неверная почта, пароль или код. Проверьте все три поля; код меняется каждые 30 секунд.',
  'error.wrong_authenticator_code': 'Неверный код. Введите тот, что приложение показывает сейчас, и проверьте часы на телефоне.',
  'error.authenticator_code_used': 'Этот код уже использован. Дождитесь следующего.',
  'error.invitation_void': 'Ссылка устарела или уже использована. Попросите у администратора новую.',
  'error.email_taken': 'Сотрудник с такой почтой уже есть.',
  'error.last_admin': 'Это последний администратор, который может войти. Сначала назначьте другого.',
  'error.tariff_edited_meanwhile': 'Коллега только что изменил этот тариф. Сначала посмотрите новые цены.',
  'error.place_outside_zone': 'Здесь нельзя завершить поездку. Выберите точку в зоне завершения, где разрешена парковка.',
  'error.promo_code_taken': 'Такой промокод уже есть.',
  'error.promo_ends_too_soon': 'Промокод должен заканчиваться позже, чем начинается.',
}
