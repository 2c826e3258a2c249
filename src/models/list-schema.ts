import { z } from "zod";

/** Unlike `z.array`, stops at the first invalid item: an issue for each of a million items would exhaust the memory. */
export function createListSchema<Item>(itemSchema: z.ZodType<Item>): z.ZodType<Item[]> {
    return z.array(z.unknown()).transform((values, context) => {
        const items: Item[] = [];
        for (const value of values) {
            const result = itemSchema.safeParse(value);
            if (!result.success) {
                const [{ message, path }] = result.error.issues;
                context.addIssue({ code: "custom", message, path: [items.length, ...path] });
                return z.NEVER;
            }
            items.push(result.data);
        }
        return items;
    });
}
