/** The outcome of parsing typed text. `message` names the cause in the users' words. */
export type ParseResult<Value> = { isValid: true; value: Value } | { isValid: false; message: string };
