export type StaffTables = object
