/** One choice of a chip group or an option sheet. */
export type Option<Value> = { value: Value; label: string; description?: string };
