/** The Korean counterpart of an English resource. Korean has no singular plural form. */
export type Translation<Resource> = {
  [Key in keyof Resource as Key extends `${string}_one` ? never : Key]: Resource[Key] extends string
    ? string
    : Translation<Resource[Key]>;
};
