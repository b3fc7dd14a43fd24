import type en from '../en/map'
import type { Translation } from '../translation'

const map: Translation<typeof en> = {
  carPin: '%{model}, %{carClass}, %{plate}',
  clusterPin: { one: '%{count} машина. Приблизить', few: '%{count} машины. Приблизить', many: '%{count} машин. Приблизить' },
  cars: 'Свободные машины',
  carsFree: { one: 'Свободна %{count} машина', few: 'Свободны %{count} машины', many: 'Свободно %{count} машин' },
  searching: 'Ищем машины…',
  allTaken: 'Сейчас все машины заняты. Радар сообщит, когда рядом появится свободная.',
  noMatch: 'Под эти фильтры не подходит ни одна машина.',
  clearFilters: 'Сбросить фильтры',
  showList: 'Список',
  showMap: 'Карта',
  nearest: 'Ближайшая машина',
  fuelLevel: 'бак\u00a0%{pct}%',
  perMinute: 'в минуту',
  locate: 'Показать, где я',
  bonuses: 'Бонусы: %{balance}',
  noLocation: 'У Hvilina нет доступа к точной геопозиции. Он нужен, чтобы найти ближайшую машину и открыть её.',
  fuel: { chip: 'Топливо', chosen: 'Бак от %{pct}%', title: 'Топливо в баке', any: 'Любой уровень', atLeast: 'Не меньше %{pct}%' },
  radar: {
    title: 'Радар',
    on: 'Радар включён',
    offer: 'Сообщим, когда машина этого класса освободится не дальше %{distance} от места, где вы сейчас. Радар работает %{time}.',
    start: 'Включить радар',
    running: 'Ищем класс «%{carClass}» в радиусе %{distance} до %{time}.',
    stop: 'Выключить радар',
  },
}

export default map
