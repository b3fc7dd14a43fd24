import { localise } from '@/utils/language'

export const strings = localise({
  en: {
    TITLE: 'Sign in to the back office',
    EMAIL: 'Email',
    PASSWORD: 'Password',
    CODE: 'Code',
    CODE_HINT: 'The six digits that your authenticator app shows.',
    SIGN_IN: 'Sign in',
    LOST: 'Lost your password or your phone? An administrator can reset your access.',
  },
  ru: {
    TITLE: 'Вход для сотрудников',
    EMAIL: 'Электронная почта',
    PASSWORD: 'Пароль',
    CODE: 'Код',
    CODE_HINT: 'Шесть цифр из приложения-аутентификатора.',
    SIGN_IN: 'Войти',
    LOST: 'Забыли пароль или потеряли телефон? Администратор сбросит вам доступ.',
  },
})
