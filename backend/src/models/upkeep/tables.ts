export type UpkeepTables = object
