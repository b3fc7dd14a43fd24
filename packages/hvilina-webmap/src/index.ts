// The page that draws a map also imports 'leaflet/dist/leaflet.css'.
export * from './baseLayer'
export * from './dots'
export * from './map'
export * from './pins'
export * from './shapes'
