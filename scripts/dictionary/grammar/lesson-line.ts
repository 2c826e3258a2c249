import { z } from "zod";

import { GAP_MARKER, LESSON_LEVELS } from "@/models/lesson";

const FIELD_SEPARATOR = "//";
const ITEM_SEPARATOR = "|";

/** A wider table does not fit a 360 dp screen. */
const MAX_COLUMN_COUNT = 3;

const textSchema = z.string().trim().min(1, "expected a non-empty field");

function createFieldsSchema<Shape extends z.ZodRawShape>(shape: Shape): z.ZodType<z.output<z.ZodObject<Shape>>> {
    const fieldNames = Object.keys(shape);
    return z.preprocess((content: string, context) => {
        const fields = content.split(FIELD_SEPARATOR);
        if (fields.length !== fieldNames.length) {
            context.addIssue(`expected ${fieldNames.join(` ${FIELD_SEPARATOR} `)}, got ${fields.length} fields`);
        }
        return Object.fromEntries(fieldNames.map((name, index) => [name, fields[index]?.trim()]));
    }, z.object(shape));
}

const localizedShape = { en: textSchema, sk: textSchema };
const localizedSchema = createFieldsSchema(localizedShape);

// A cell without a translation is the same in both languages.
const cellSchema = z.preprocess(
    (cell: string) => (cell.includes(FIELD_SEPARATOR) ? cell : `${cell}${FIELD_SEPARATOR}${cell}`),
    localizedSchema,
);

const tableRowSchema = z.preprocess(
    (content: string) => content.replace(/\|$/, "").split(ITEM_SEPARATOR),
    z.array(cellSchema).max(MAX_COLUMN_COUNT, `expected at most ${MAX_COLUMN_COUNT} cells`),
);

const optionsSchema = z.preprocess(
    (field: string) => field.split(ITEM_SEPARATOR),
    z
        .array(textSchema)
        .refine((options) => [3, 4].includes(options.length), "expected 3 or 4 options")
        .refine((options) => new Set(options).size === options.length, "expected distinct options"),
);

const promptSchema = textSchema.refine(
    (prompt) => prompt.split(GAP_MARKER).length === 2,
    `expected exactly one ${GAP_MARKER}`,
);

function createLineSchema<Kind extends string, Value>(
    kind: Kind,
    schema: z.ZodType<Value>,
): z.ZodType<{ kind: Kind; value: Value }> {
    return schema.transform((value) => ({ kind, value }));
}

const PARAGRAPH_SCHEMA = createLineSchema("paragraph", localizedSchema);
const SCHEMAS_BY_MARKER = {
    "# ": createLineSchema(
        "header",
        createFieldsSchema({ level: z.enum(LESSON_LEVELS), ...localizedShape, keyForms: textSchema }),
    ),
    "## ": createLineSchema("heading", localizedSchema),
    "| ": createLineSchema("tableRow", tableRowSchema),
    "> ": createLineSchema("example", localizedSchema),
    "! ": createLineSchema("mistake", createFieldsSchema({ wrong: textSchema, right: textSchema, ...localizedShape })),
    "? ": createLineSchema(
        "question",
        createFieldsSchema({ prompt: promptSchema, options: optionsSchema, ...localizedShape }),
    ),
};

export type LessonLine = z.output<typeof PARAGRAPH_SCHEMA | (typeof SCHEMAS_BY_MARKER)[keyof typeof SCHEMAS_BY_MARKER]>;

/** Parses one line of a lesson file by its leading marker. A line without a marker is a paragraph. */
export function parseLessonLine(text: string): z.ZodSafeParseResult<LessonLine> {
    const entry = Object.entries(SCHEMAS_BY_MARKER).find(([marker]) => text.startsWith(marker));
    const [marker, schema]: [string, z.ZodType<LessonLine>] = entry ?? ["", PARAGRAPH_SCHEMA];
    return schema.safeParse(text.slice(marker.length));
}
