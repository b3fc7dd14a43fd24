import type en from '../en/disputes'
import type { Translation } from '../translation'

const disputes: Translation<typeof en> = {
  title: 'Обращение',
  about: 'О чём обращение',
  trip: 'Поездка',
  question: 'Что пошло не так?',
  example: 'Расскажите, что и когда произошло',
  promise: 'Мы сверим всё с данными машины. Если списали лишнее, вернём разницу тем же способом, каким вы платили.',
  writeFirst: 'Сначала опишите, что случилось.',
  send: 'Отправить в поддержку',
  again: 'Написать ещё раз',
  waiting: 'На проверке',
  answered: 'Есть ответ',
  willTell: 'Поддержка получила обращение. Мы сообщим, когда будет ответ.',
  unchanged: 'Сумма осталась прежней.',
  from: { you: 'Вы', support: 'Поддержка' },
}

export default disputes
