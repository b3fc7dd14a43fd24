import { type CarClass, type Tariff, TARIFF_KINDS, type TariffKind } from '@hvilina/types/driver'

export const tariffOf = (tariffs: Tariff[] | undefined, carClass: CarClass, kind: TariffKind): Tariff | undefined =>
  tariffs?.find((tariff) => tariff.class === carClass && tariff.kind === kind)

/** The tariffs that a class has, in the order in which they are shown. */
export const tariffsOf = (tariffs: Tariff[], carClass: CarClass): Tariff[] =>
  TARIFF_KINDS.flatMap((kind) => tariffOf(tariffs, carClass, kind) ?? [])
