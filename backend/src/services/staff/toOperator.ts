import type { Operator } from '@hvilina/types'
import type { OperatorRow } from '../../models/staff/tables'

const toOperator = ({ id, name, email, role }: OperatorRow): Operator => ({ id, name, email, role })

export default toOperator
