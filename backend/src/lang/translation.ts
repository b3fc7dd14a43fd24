/** The shape of a Russian or Belarusian subject: every key of the English one, with the plural forms of those languages. */
export type Translation<English> = {
  [Key in keyof English]: English[Key] extends string ? string : Record<'one' | 'few' | 'many' | 'other', string>
}
