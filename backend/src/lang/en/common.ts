export const common = {
  'error.invalid_input': 'The request is not valid. %{problem}',
  'error.unreadable_request': 'The request could not be read. Check its address, its content type and its body.',
  'error.not_signed_in': 'Sign in to go on.',
  'error.forbidden': 'You are not allowed to do this.',
  'error.not_found': 'We could not find that.',
  'error.too_large': 'That is too large. The limit is %{limitKb} kB.',
  'error.too_many_requests': 'Too many tries. Try again in %{minutes} min.',
  'error.not_ready': 'The server cannot reach its database.',
  'error.server_error': 'Something went wrong on our side. Try again.',
}
