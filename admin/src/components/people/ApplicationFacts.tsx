import type { DriverFile, ReviewedApplication } from '@hvilina/types'
import { Box, Typography } from '@mui/material'
import type { ReactNode } from 'react'
import { colours } from '@/config/theme'
import { useOffice } from '@/context/OfficeContext'
import { strings } from '@/lang/people/applicants'

/** What the driver typed, large enough to hold against the licence. */
const ApplicationFacts = ({ driver, application }: { driver: DriverFile, application: ReviewedApplication }): ReactNode => {
  const { format } = useOffice()
  const { birthDate, licenceNumber, licenceIssued } = driver
  const { ageYears, experienceMonths } = application
  const experience = strings.EXPERIENCE(Math.floor(experienceMonths / 12), experienceMonths % 12)
  const facts = [
    [strings.BORN, birthDate && format.plainDate(birthDate), strings.AGE(ageYears)],
    [strings.ISSUED, licenceIssued && format.plainDate(licenceIssued), experience],
    [strings.LICENCE_NUMBER, licenceNumber],
  ]
  return (
    <Box component="dl" display="grid" gridTemplateColumns="repeat(auto-fit, minmax(200px, 1fr))" gap={1.5} sx={well}>
      {facts.map(([label, value, note]) => (
        <div key={label}>
          <Typography component="dt" variant="body2" color="textSecondary">{label}</Typography>
          <Typography component="dd" variant="h2" lineHeight={1.4}>{value}</Typography>
          {note && <Typography component="dd" variant="body2">{note}</Typography>}
        </div>
      ))}
    </Box>
  )
}

const well = { m: 0, px: 2, py: 1.5, borderRadius: 4, bgcolor: colours.page }

export default ApplicationFacts
