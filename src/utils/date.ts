import { lightFormat } from "date-fns/lightFormat";

/** Returns the local calendar day of `date` as YYYY-MM-DD. */
export function toDateKey(date: Date): string {
    return lightFormat(date, "yyyy-MM-dd");
}
