export const accounts = {
  'error.user_blocked': 'This account is blocked. Call support.',
}
