import type en from '../en/car'
import type { Translation } from '../translation'

const car: Translation<typeof en> = {
  classes: { economy: 'Эконом', comfort: 'Комфорт', premium: 'Премиум' },
  tariffs: { minute: 'Минуты', daily: 'Сутки', fix: 'Fix', pass: 'Pass' },
  insurance: 'Расширенная страховка',
  insuranceRate: '+%{rate} в минуту',
}

export default car
