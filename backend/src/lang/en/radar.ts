export const radar = {
  'notice.radar_match.title': 'Radar found a car',
  'notice.radar_match.body': '%{model} is free %{metres} m away. Book it before someone else does.',
}
