/** A parsed value, or a stable error code that the UI translates. */
export type ParseResult<Value, ErrorCode extends string> =
  {isValid: true; value: Value} | {isValid: false; error: ErrorCode};
