import { localise } from '@/utils/language'

export const strings = localise({
  en: {
    TITLE: 'Set up your access',
    PASSWORD_STEP: '1. Choose a password',
    PASSWORD: 'New password',
    PASSWORD_HINT: (least: number) => `At least ${least} characters. A few unrelated words make a good one.`,
    REPEAT: 'The same again',
    DIFFERENT: 'The two passwords differ.',
    AUTHENTICATOR_STEP: '2. Add Hvilina to an authenticator app',
    QR_CODE: 'QR code for an authenticator app',
    SCAN: 'Scan the code with the app on your phone, or type in this key:',
    JOIN: 'Enter the back office',
  },
  ru: {
    TITLE: 'Настройте доступ',
    PASSWORD_STEP: '1. Придумайте пароль',
    PASSWORD: 'Новый пароль',
    PASSWORD_HINT: (least) => `Не короче ${least} символов. Подойдут несколько случайных слов.`,
    REPEAT: 'Ещё раз',
    DIFFERENT: 'Пароли не совпадают.',
    AUTHENTICATOR_STEP: '2. Добавьте Hvilina в аутентификатор',
    QR_CODE: 'QR-код для приложения-аутентификатора',
    SCAN: 'Отсканируйте код приложением на телефоне или введите этот ключ:',
    JOIN: 'Начать работу',
  },
})
