/** `error` is text for the user, or a map of such texts by field. */
export type Result<Value, Failure = string> =
  { value: Value; error?: undefined } | { value?: undefined; error: Failure };

export type FieldErrors<Field extends string> = Partial<Record<Field, string>>;
