import type { staff as english } from '../en/staff'
import type { Translation } from '../translation'

export const staff: Translation<typeof english> = {
  'error.wrong_sign_in': 'Няправільная пошта, пароль або код. Праверце ўсе тры палі; код мяняецца кожныя 30 секунд.',
  'error.wrong_authenticator_code': 'Няправільны код. Увядзіце той, што праграма паказвае зараз, і праверце гадзіннік на тэлефоне.',
  'error.authenticator_code_used': 'Гэты код ужо выкарыстаны. Дачакайцеся наступнага.',
  'error.invitation_void': 'Спасылка састарэла або ўжо выкарыстана. Папрасіце ў адміністратара новую.',
  'error.email_taken': 'Супрацоўнік з такой поштай ужо ёсць.',
  'error.last_admin': 'Гэта апошні адміністратар, які можа ўвайсці. Спачатку прызначце іншага.',
  'error.tariff_edited_meanwhile': 'Калега толькі што змяніў гэты тарыф. Спачатку паглядзіце новыя цэны.',
  'error.place_outside_zone': 'Тут нельга завяршыць паездку. Выберыце кропку ў зоне завяршэння, дзе дазволена паркоўка.',
  'error.promo_code_taken': 'Такі промакод ужо ёсць.',
  'error.promo_ends_too_soon': 'Промакод павінен заканчвацца пазней, чым пачынаецца.',
}
