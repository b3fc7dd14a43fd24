import type en from '../en/signIn'
import type { Translation } from '../translation'

const signIn: Translation<typeof en> = {
  title: 'Увайсці',
  phoneIntro: 'Дашлём код у SMS. Упершыню ў Hvilina? Заадно створым акаўнт.',
  phone: 'Нумар тэлефона',
  badPhone: 'Увядзіце мясцовы мабільны нумар цалкам, з кодам аператара.',
  getCode: 'Атрымаць код',
  codeIntro: 'Мы даслалі код на',
  code: 'Код з SMS',
  shortCode: 'Увядзіце ўсе %{length} лічбаў.',
  resend: 'Даслаць новы код',
  resent: 'Новы код ужо ў дарозе.',
  sessionEnded: 'Сеанс на гэтым тэлефоне скончаны.',
  changePhone: 'Змяніць нумар',
}

export default signIn
