const car = {
  classes: { economy: 'Economy', comfort: 'Comfort', premium: 'Premium' },
  tariffs: { minute: 'Minute', daily: 'Day', fix: 'Fix', pass: 'Pass' },
  insurance: 'Extended insurance',
  insuranceRate: '+%{rate} a minute',
} as const

export default car
