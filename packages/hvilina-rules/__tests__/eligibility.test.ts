import { applicationFaults } from '../src/eligibility'

const SOUND = { fullName: 'Алена Сокал', birthDate: '1990-05-17', licenceNumber: '7AB 123456', licenceIssued: '2020-03-01' }

const faultsOf = (details, today = '2027-01-09') => Object.values(applicationFaults({ ...SOUND, ...details }, today)).filter(Boolean)

test.each([
  ['2008-01-09', '2027-01-09', []],
  ['2008-01-10', '2027-01-09', ['too_young']],
  ['2008-02-29', '2027-02-28', ['too_young']],
  ['2008-02-29', '2027-03-01', []],
  ['1955-06-01', '2027-01-09', []],
  ['0199-06-01', '2027-01-09', ['bad_birth_date']],
])('born on %s, judged on %s: %j', (birthDate, today, faults) => {
  expect(faultsOf({ birthDate }, today)).toEqual(faults)
})

test.each([
  ['365 days', '2026-01-09', '2027-01-09', ['too_little_experience']],
  ['366 days', '2026-01-08', '2027-01-09', []],
  ['366 days that are one leap year', '2028-01-09', '2029-01-09', []],
  ['less than nothing', '2030-01-01', '2027-01-09', ['too_little_experience']],
  ['more than a lifetime', '1989-01-01', '2027-01-09', ['issued_before_birth']],
])('a licence of %s', (_, licenceIssued, today, faults) => {
  expect(faultsOf({ licenceIssued }, today)).toEqual(faults)
})

test.each(['AB1234', '7АВ 123456', '12-34–56 78\u00a090 12'])('%s is a licence number', (licenceNumber) => {
  expect(faultsOf({ licenceNumber })).toEqual([])
})

test.each(['AB 1-23', '1234567890123', '------', 'AB#12345'])('%s is no licence number', (licenceNumber) => {
  expect(faultsOf({ licenceNumber })).toEqual(['bad_licence_number'])
})

test.each(['', '…', '12345'])('"%s" is no name', (fullName) => {
  expect(faultsOf({ fullName })).toEqual(['bad_name'])
})
