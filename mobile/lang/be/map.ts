import type en from '../en/map'
import type { Translation } from '../translation'

const map: Translation<typeof en> = {
  carPin: '%{model}, %{carClass}, %{plate}',
  clusterPin: { one: '%{count} машына. Наблізіць', few: '%{count} машыны. Наблізіць', many: '%{count} машын. Наблізіць' },
  cars: 'Вольныя машыны',
  carsFree: { one: '%{count} вольная машына', few: '%{count} вольныя машыны', many: '%{count} вольных машын' },
  searching: 'Шукаем машыны…',
  allTaken: 'Цяпер усе машыны занятыя. Радар паведаміць, калі побач з’явіцца вольная.',
  noMatch: 'Пад гэтыя фільтры не падыходзіць ніводная машына.',
  clearFilters: 'Скінуць фільтры',
  showList: 'Спіс',
  showMap: 'Карта',
  nearest: 'Найбліжэйшая машына',
  fuelLevel: 'бак\u00a0%{pct}%',
  perMinute: 'за хвіліну',
  locate: 'Паказаць, дзе я',
  bonuses: 'Бонусы: %{balance}',
  noLocation: 'У Hvilina няма доступу да дакладнай геапазіцыі. Ён патрэбны, каб знайсці найбліжэйшую машыну і адамкнуць яе.',
  fuel: { chip: 'Паліва', chosen: 'Бак ад %{pct}%', title: 'Паліва ў баку', any: 'Любы ўзровень', atLeast: 'Не менш за %{pct}%' },
  radar: {
    title: 'Радар',
    on: 'Радар уключаны',
    offer: 'Паведамім, калі машына гэтага класа вызваліцца не далей за %{distance} ад месца, дзе вы цяпер. Радар працуе %{time}.',
    start: 'Уключыць радар',
    running: 'Шукаем клас «%{carClass}» у радыусе %{distance} да %{time}.',
    stop: 'Выключыць радар',
  },
}

export default map
