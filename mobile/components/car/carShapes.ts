import type { CarBody } from '@hvilina/types/driver'

export const CANVAS = { width: 200, height: 76, ground: 70 } as const

interface CarShape {
  body: string
  glass: string
  /** Door seams and handles. */
  seams: string
  stripe: string
  headlight: string
  tailLight: string
  axles: [number, number]
  wheelRadius: number
}

/** Each car from its right side, as SVG paths on `CANVAS`. */
export const CAR_SHAPES: Record<CarBody, CarShape> = {
  hatchback: {
    body: 'M19 53V39q0-4 2-7l9-14q4-6 14-7 30-2 56 0 15 1 35 19l29 5q17 3 18 13v7q0 5-5 5H25q-6 0-6-7z',
    glass: 'M38 30l7-11q2-3 7-3.5l30-.8V30zM87 14.7l13 .6q12 1 27 14.7H87z',
    seams: 'M84.5 32v26M129 33l-2 25M70 35h7M112 35h7',
    stripe: 'M72 56l15-19h20L92 56zM97 56l15-19h6l-15 19z',
    headlight: 'M165 38q11 2 14 7h-10q-4-2-4-7z',
    tailLight: 'M21 35h9l-2 6h-8.5z',
    axles: [50, 148],
    wheelRadius: 13,
  },
  saloon: {
    body: 'M6 53V41q0-7 8-8l24-3q17-17 39-18h27q16 0 37 18l34 5q18 3 19 13v7q0 5-5 5H12q-6 0-6-7z',
    glass: 'M50 31q13-14 29-14.5h10V31zM94 16.5h10q13 0 29 14.5H94z',
    seams: 'M91.5 33v25M135 33l-2 25M60 36h7M118 36h7',
    stripe: 'M72 56l15-19h22L94 56zM99 56l15-19h6l-15 19z',
    headlight: 'M176 38q12 2 15 7h-11q-4-2-4-7z',
    tailLight: 'M7 38h12l-2 5H6.5z',
    axles: [46, 156],
    wheelRadius: 13,
  },
  suv: {
    body: 'M9 51V31l8-19q2-6 10-6h78q10 0 17 7l14 13 40 4q16 2 17 12v11q0 5-5 5H15q-6 0-6-7z',
    glass: 'M20 26l5-12q1-3 5-3h20v15zM55 11h33v15H55zM93 11h12q8 0 13 5l10 10H93z',
    seams: 'M90.5 28v28M133 29l-2 27M60 31h7M116 31h7M32 3.5h66',
    stripe: 'M70 54l16-21h23L93 54zM98 54l16-21h6l-16 21z',
    headlight: 'M175 33q12 1 15 7h-11q-4-2-4-7z',
    tailLight: 'M9.5 31H20l-2 6H9.5z',
    axles: [46, 156],
    wheelRadius: 15,
  },
}
