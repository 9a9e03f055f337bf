/** The outcome of parsing what a rider typed. `message` is shown beside the field. */
export type InputResult<Value> =
  | { isValid: true; value: Value; message?: undefined }
  | { isValid: false; value?: undefined; message: string };

export function acceptInput<Value>(value: Value): InputResult<Value> {
  return { isValid: true, value };
}

export function rejectInput(message: string): InputResult<never> {
  return { isValid: false, message };
}
