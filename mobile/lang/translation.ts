interface Plural {
  one: string
  other: string
}

/** The shape that Russian and Belarusian must give an English source: every text, and three forms for each plural. */
export type Translation<Source> = {
  [Name in keyof Source]: Source[Name] extends string
    ? string
    : Source[Name] extends Plural ? Record<'one' | 'few' | 'many', string> : Translation<Source[Name]>
}

/** The dotted path of every text. */
export type KeyOf<Source> = {
  [Name in keyof Source & string]: Source[Name] extends string | Plural ? Name : `${Name}.${KeyOf<Source[Name]>}`
}[keyof Source & string]

type TextAt<Source, Key> = Key extends `${infer Head extends keyof Source & string}.${infer Rest}`
  ? TextAt<Source[Head], Rest>
  : Source[Key & keyof Source]

type Placeholder<Text> = Text extends Plural
  ? 'count' | Placeholder<Text['other']>
  : Text extends `${string}%{${infer Name}}${infer Rest}` ? Name | Placeholder<Rest> : never

type ValuesFor<Name extends string> = [Name] extends [never] ? [] : [values: { [N in Name]: N extends 'count' ? number : string | number }]

/** The arguments after a key: a value for each `%{placeholder}` of its English text. */
export type ValuesOf<Source, Key> = ValuesFor<Placeholder<TextAt<Source, Key>>>
