const map = {
  carPin: '%{model}, %{carClass}, %{plate}',
  clusterPin: { one: '%{count} car. Zoom in', other: '%{count} cars. Zoom in' },
  cars: 'Free cars',
  carsFree: { one: '%{count} car free', other: '%{count} cars free' },
  searching: 'Looking for cars…',
  allTaken: 'Every car is out right now. Radar can tell you when one is free near you.',
  noMatch: 'No free car fits your filters.',
  clearFilters: 'Clear filters',
  showList: 'List',
  showMap: 'Map',
  nearest: 'Nearest car',
  fuelLevel: '%{pct}%\u00a0fuel',
  perMinute: 'a minute',
  locate: 'Show where I am',
  bonuses: 'Bonuses: %{balance}',
  noLocation: 'Precise location is off for Hvilina. Allow it to see the nearest cars and to unlock one.',
  fuel: { chip: 'Fuel', chosen: 'Fuel %{pct}%+', title: 'Fuel in the tank', any: 'Any level', atLeast: '%{pct}% or more' },
  radar: {
    title: 'Radar',
    on: 'Radar is on',
    offer: 'We’ll tell you when a car of this class is free within %{distance} of where you are now. Radar runs for %{time}.',
    start: 'Start radar',
    running: 'Looking for %{carClass} within %{distance} until %{time}.',
    stop: 'Stop radar',
  },
} as const

export default map
