export const billing = {
  'error.debt_open': 'You owe %{amount}. Pay it first.',
  'error.no_card': 'Link a bank card first.',
}
