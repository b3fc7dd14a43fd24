import type en from '../en/signIn'
import type { Translation } from '../translation'

const signIn: Translation<typeof en> = {
  title: 'Войти',
  phoneIntro: 'Пришлём код в SMS. Впервые в Hvilina? Заодно создадим аккаунт.',
  phone: 'Номер телефона',
  badPhone: 'Введите местный мобильный номер полностью, с кодом оператора.',
  getCode: 'Получить код',
  codeIntro: 'Мы отправили код на',
  code: 'Код из SMS',
  shortCode: 'Введите все %{length} цифр.',
  resend: 'Прислать новый код',
  resent: 'Новый код уже в пути.',
  sessionEnded: 'Сеанс на этом телефоне завершён.',
  changePhone: 'Изменить номер',
}

export default signIn
