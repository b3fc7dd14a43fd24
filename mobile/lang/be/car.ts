import type en from '../en/car'
import type { Translation } from '../translation'

const car: Translation<typeof en> = {
  classes: { economy: 'Эканом', comfort: 'Камфорт', premium: 'Прэміум' },
  tariffs: { minute: 'Хвіліны', daily: 'Суткі', fix: 'Fix', pass: 'Pass' },
  insurance: 'Пашыраная страхоўка',
  insuranceRate: '+%{rate} за хвіліну',
}

export default car
