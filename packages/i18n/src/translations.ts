/** The type of a translation of English: the same keys and function signatures, with any text. */
export type Translations<English> = {
  [Key in keyof English]: English[Key] extends string
    ? string
    : English[Key] extends (...parameters: infer ParameterList) => string
      ? (...parameters: ParameterList) => string
      : Translations<English[Key]>;
};
