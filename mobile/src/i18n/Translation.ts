type PluralKey = `${string}_${'zero' | 'one' | 'two' | 'few' | 'many' | 'other'}`;

/** The shape of the English text in another language, which may have other plural forms. */
export type Translation<Source> = {
  [Key in Exclude<keyof Source, PluralKey>]: Source[Key] extends string ? string : Translation<Source[Key]>;
} & Partial<Record<PluralKey, string>>;
