/** The same keys as an English catalogue, each with any text. */
export type Translation<English> = {
  [Key in keyof English]: English[Key] extends string ? string : Translation<English[Key]>
}

/** One text for each reason code of an area. */
export type RefusalTexts<Refusals> = Record<keyof Refusals, string>

type Placeholders<Text> = Text extends `${string}{{${infer Name}}}${infer Rest}`
  ? Name | Placeholders<Rest>
  : never

type Entry<Key extends string, Text> = Key extends `${infer Stem}_${'one' | 'other'}`
  ? { key: Stem; values: 'count' | Placeholders<Text> }
  : { key: Key; values: Placeholders<Text> }

type Entries<Tree, Prefix extends string> = {
  [Key in keyof Tree & (string | number)]: Tree[Key] extends string
    ? Entry<`${Prefix}${Key}`, Tree[Key]>
    : Entries<Tree[Key], `${Prefix}${Key}.`>
}[keyof Tree & (string | number)]

/** Each dotted key of a catalogue, with the names of the values that its text needs. */
export type ValueNames<Tree> = {
  [
    Found in Entries<Tree, ''> as Found extends { key: infer Key extends string } ? Key : never
  ]: Found extends { values: infer Names extends string } ? Names : never
}
