/** The keys of `English` without the `_one` plural forms, which Japanese lacks. */
export type JapaneseTranslation<English> = {
  [
    Key in keyof English as Key extends `${string}_one` ? never : Key
  ]: English[Key] extends string ? string : JapaneseTranslation<English[Key]>;
};
