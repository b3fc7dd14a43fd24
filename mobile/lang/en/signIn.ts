const signIn = {
  title: 'Sign in',
  phoneIntro: 'We’ll text you a code. New to Hvilina? This also starts your account.',
  phone: 'Phone number',
  badPhone: 'Enter a local mobile number in full, with its operator code.',
  getCode: 'Get code',
  codeIntro: 'We sent a code to',
  code: 'Code from the SMS',
  shortCode: 'Enter all %{length} digits.',
  resend: 'Send a new code',
  resent: 'A new code is on its way.',
  sessionEnded: 'You are no longer signed in on this phone.',
  changePhone: 'Change number',
} as const

export default signIn
