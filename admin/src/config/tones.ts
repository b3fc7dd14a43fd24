import { CLASS_TONES } from '@hvilina/theme'

/** The colour of each value that has one. */
const TONES = {
  carClass: CLASS_TONES,
  carState: { free: 'success', booked: 'warning', in_trip: 'brand' },
  userStatus: { pending: 'warning', approved: 'success', rejected: 'danger', blocked: 'danger' },
  chargeStatus: { pending: 'warning', paid: 'success', failed: 'danger', debt: 'danger' },
  rentalState: { booked: 'warning', waiting_paid: 'warning', inspecting: 'warning', driving: 'brand', parked: 'brand', finished: 'success' },
} as const

export default TONES
