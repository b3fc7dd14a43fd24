export type RadarTables = object
