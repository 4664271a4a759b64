/** The shape of an English string table, with any text at each key. */
export type Translation<Table> = {
  [Key in keyof Table]: Table[Key] extends string ? string : Translation<Table[Key]>
}

interface PluralForms {
  one: string
  other: string
}

/** Every dotted path that ends at a string or at plural forms. */
export type KeyPath<Table> = {
  [Key in keyof Table & (string | number)]: Table[Key] extends string | PluralForms
    ? `${Key}`
    : `${Key}.${KeyPath<Table[Key]>}`
}[keyof Table & (string | number)]

type EntryAt<Table, Path> = Path extends `${infer Head extends keyof Table & string}.${infer Tail}`
  ? EntryAt<Table[Head], Tail>
  : Table[Path & keyof Table]

type Placeholder<Entry> = Entry extends PluralForms
  ? "count" | Placeholder<Entry["other"]>
  : Entry extends `${string}%{${infer Name}}${infer Rest}`
    ? Name | Placeholder<Rest>
    : never

/** The arguments after the key: one value per placeholder, or nothing when there is none. */
export type PlaceholderArguments<Table, Path> = [Placeholder<EntryAt<Table, Path>>] extends [never]
  ? []
  : [values: Record<Placeholder<EntryAt<Table, Path>>, string | number>]
