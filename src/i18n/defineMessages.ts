type PluralCategory = 'zero' | 'one' | 'two' | 'few' | 'many' | 'other';

/** The keys of the English messages, with all six Arabic forms of each plural. */
type ArabicMessages<English> = {
  [
    Key in keyof English as Key extends `${infer Stem}_other` ? `${Stem}_${PluralCategory}` : Key
  ]: English[Key] extends string ? string : ArabicMessages<English[Key]>;
};

export function defineMessages<const English>(en: English, ar: NoInfer<ArabicMessages<English>>) {
  return { en, ar };
}
