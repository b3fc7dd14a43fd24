/** Between Leaflet's tiles (200) and its shapes (400). A zone's shade lies under the drawn city, which so keeps its colours. */
export const PANES = { shade: 250, city: 300 }
