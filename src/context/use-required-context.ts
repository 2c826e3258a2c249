import { type Context, useContext } from "react";

/** Reads `context`, and throws when no `providerName` is mounted above the caller. */
export function useRequiredContext<Value>(context: Context<Value | null>, providerName: string): Value {
    const value = useContext(context);
    if (value === null) {
        throw new Error(`${providerName} is missing from the component tree`);
    }
    return value;
}
