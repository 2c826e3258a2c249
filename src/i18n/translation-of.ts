type PluralKey<Key> = Key extends `${infer Stem}_other` ? `${Stem}_few` : never;

/** The keys of an English namespace, plus the `_few` form that Slovak needs for counts from 2 to 4. */
export type TranslationOf<Namespace> = {
    [Key in keyof Namespace]: Namespace[Key] extends string ? string : TranslationOf<Namespace[Key]>;
} & Record<PluralKey<keyof Namespace>, string>;
