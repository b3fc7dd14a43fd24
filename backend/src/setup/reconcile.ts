import loadSettings from '../config/loadSettings'
import printReconciliation from './reports/printReconciliation'

const { config, payments } = loadSettings()
process.exitCode = await printReconciliation(config.databaseUrl, payments).catch(({ message, code }: NodeJS.ErrnoException) => {
  console.error(`The books could not be checked (${message || code}). See that PostgreSQL and the payment provider answer.`)
  return 2
})
