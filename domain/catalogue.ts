/**
 * Types for i18next catalogues. The English one, written `as const`, is the source: it decides which keys exist and
 * which values each sentence takes. i18next's own types are global, so they could not serve both the app and the console.
 */

type PluralForm = 'zero' | 'one' | 'two' | 'few' | 'many' | 'other';
type OptionalForm = Exclude<PluralForm, 'other'>;

type Placeholders<Text> = Text extends `${string}{{${infer Name}}}${infer Rest}` ? Name | Placeholders<Rest> : never;

/** Any text that has every placeholder of this one, in any order. */
type Sentence<Text> = Text extends `${string}{{${infer Name}}}${infer Rest}`
  ? `${string}{{${Name}}}${string}` & Sentence<Rest>
  : string;

/** Another language's catalogue: every key and placeholder of the source, with that language's own plural forms. */
export type Translation<Source> = Source extends string
  ? Sentence<Source>
  : Source extends readonly unknown[]
    ? { readonly [Index in keyof Source]: Translation<Source[Index]> }
    : {
        readonly [Key in keyof Source as Exclude<Key, `${string}_${OptionalForm}`>]: Translation<Source[Key]>;
      } & {
        readonly [
          Key in keyof Source as Key extends `${infer Stem}_other` ? `${Stem}_${OptionalForm}` : never
        ]?: string;
      };

type OwnKeys<Node> = Extract<keyof Node, Node extends readonly unknown[] ? `${number}` : string | number>;

interface Entry {
  key: string;
  names: string;
}

type Leaf<Path extends string, Text> = Path extends `${infer Stem}_${PluralForm}`
  ? { key: Stem; names: Placeholders<Text> | 'count' }
  : { key: Path; names: Placeholders<Text> };

type Entries<Node, Prefix extends string = '', Key = OwnKeys<Node>> = Key extends keyof Node & (string | number)
  ? Node[Key] extends string
    ? Leaf<`${Prefix}${Key}`, Node[Key]>
    : Entries<Node[Key], `${Prefix}${Key}.`>
  : never;

type ByKey<All extends Entry> = { [Each in All as Each['key']]: Each['names'] };

/** The names of the values that each dotted key takes. */
type ValueNames<Source> = Entries<Source> extends infer All extends Entry ? ByKey<All> : never;

type Values<Names> = [Names] extends [never]
  ? []
  : [values: { [Name in Names & string]: Name extends 'count' ? number : string | number }];

export type KeyOf<Source> = keyof ValueNames<Source> & string;

/** The values that a key takes, as a list of arguments. */
export type ValuesOf<Source, Key extends KeyOf<Source>> = Values<ValueNames<Source>[Key]>;

export type Translate<Source> = <Key extends KeyOf<Source>>(key: Key, ...values: ValuesOf<Source, Key>) => string;
