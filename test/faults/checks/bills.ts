import { fairBill } from './oracle'

const faultsOf = (rental, diary) => {
  if (!rental || !diary) {
    return [rental ? 'no driver saw it through' : 'it is lost']
  }
  const { least, most } = fairBill(diary)
  const { shown, booked, stretches: [start] } = diary
  return [
    (rental.state !== shown.state || rental.costTotal !== shown.costTotal) && 'it changed after its driver saw it closed',
    start?.from < booked.from && 'a trip was billed in a car that never opened',
    ...Object.keys(most).flatMap((figure) => [
      rental[figure] > most[figure] && `overcharged: ${figure} is ${rental[figure]}, and at most ${most[figure]} is fair`,
      rental[figure] < least[figure] && `a free ride: ${figure} is ${rental[figure]}, and at least ${least[figure]} is due`,
    ]),
  ].filter(Boolean)
}

/** Holds each stored rental against the diary of its driver. */
export const billBreaches = async ({ db, tally }) => {
  const rentals = new Map((await db.selectFrom('rentals').selectAll().execute()).map((rental) => [rental.id, rental]))
  const diaries = new Map(tally.diaries.map((diary) => [diary.shown.id, diary]))
  return [...new Set([...rentals.keys(), ...diaries.keys()])].flatMap((id) =>
    faultsOf(rentals.get(id), diaries.get(id)).map((fault) => `Rental ${id}: ${fault} ${JSON.stringify(rentals.get(id)?.events)}`))
}
