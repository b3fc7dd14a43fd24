export const staff = {
  'error.wrong_sign_in': 'The email, the password or the code is wrong. Check all three; the code changes every 30 seconds.',
  'error.wrong_authenticator_code': 'That code is wrong. Type the one that the app shows now, and check the clock of your phone.',
  'error.authenticator_code_used': 'That code has been used. Wait for the next one.',
  'error.invitation_void': 'This link has expired or has been used. Ask an administrator for a new one.',
  'error.email_taken': 'Someone on the staff has this email already.',
  'error.last_admin': 'This is the last administrator who can sign in. Appoint another one first.',
  'error.tariff_edited_meanwhile': 'A colleague has just changed this tariff. Look at the new prices first.',
  'error.place_outside_zone': 'A trip can\'t end at this point. Pick one inside the start and finish zone, away from no-parking zones.',
  'error.promo_code_taken': 'There is a promo code that reads the same already.',
  'error.promo_ends_too_soon': 'The promo code must end after it starts.',
}
