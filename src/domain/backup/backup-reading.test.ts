import { millisecondsInDay } from "date-fns/constants";
import * as fc from "fast-check";

import { scheduleReview } from "@/domain/study/card-scheduling";
import { MAX_BACKUP_SIZE } from "@/models/backup-file";
import { BACKUP_SECTIONS, ROW_SCHEMAS } from "@/models/backup-rows";
import type { CardSchedule } from "@/models/flash-card";

import { createReadableFile } from "../../../dev/fakes/fake-file-picker";
import { createSampleBackup } from "../../../dev/fakes/sample-backup";
import { backupArbitrary } from "../../../test/support/backup-arbitraries";
import { BackupError } from "./backup-error";
import { parseBackup } from "./backup-parsing";
import { readBackup } from "./backup-reading";

const BACKUP = createSampleBackup(2);
const JSON_TEXT = JSON.stringify(BACKUP, null, 2);

function readContent(content: string | Uint8Array) {
    return readBackup(createReadableFile("backup.json", content));
}

function patchBackup(patch: object) {
    return JSON.stringify({ ...BACKUP, ...patch });
}

function reverseKeys(_key: string, value: unknown) {
    return value?.constructor === Object ? Object.fromEntries(Object.entries(value).reverse()) : value;
}

test.each([
    ["a BOM", `\ufeff${JSON_TEXT}`],
    ["CRLF", JSON_TEXT.replace(/\n/g, "\r\n")],
    ["another key order", JSON.stringify(BACKUP, reverseKeys)],
    ["UTF-16", new Uint8Array(Uint16Array.from(`\ufeff${JSON_TEXT}`, (letter) => letter.charCodeAt(0)).buffer)],
    ["timestamps in whole seconds", JSON_TEXT.replace(/\.000Z/g, "Z")],
    ["time zone offsets", JSON_TEXT.replace(/12:00:00\.000Z/g, "13:00:00+01:00")],
    ["an unknown key", patchBackup({ comment: "Old phone" })],
])("a backup saved again with %s reads the same", async (_name, content) => {
    expect(await readContent(content)).toEqual(BACKUP);
});

test.each([
    ["another version", patchBackup({ version: 2, history: {} }), "unsupportedVersion"],
    ["truncated JSON", JSON_TEXT.slice(0, 200), "invalidJson"],
    ["an empty file", "", "emptyFile"],
    ["a blank file", "\ufeff\r\n", "emptyFile"],
    ["another app's JSON", '{"version":3,"books":[]}', "foreignFile"],
    ["a JSON array", "[]", "foreignFile"],
    ["JSON null", "null", "foreignFile"],
    ["plain text", "house\tdom", "foreignFile"],
    ["a binary file", new Uint8Array([0x89, 0x50, 0xff]), "invalidEncoding"],
])("names the cause for %s", async (_name, content, code) => {
    await expect(readContent(content)).rejects.toMatchObject({ code });
});

test.each([
    ["favorites", "headword", 5],
    ["favorites", "lang", "de"],
    ["history", "viewedAt", "2026-02-30T00:00:00.000Z"],
    ["history", "viewedAt", "9999-12-31T23:30:00-01:00"],
    ["userEntries", "meanings", []],
    ["userQuotes", "text", "a".repeat(501)],
    ["wordOfDay", "date", "1.3.2026"],
    ["cardSchedules", "stability", 0],
    ["testSessions", "correct", 6],
    ["quizProgress", "bestStars", 4],
    ["gameScores", "gridSize", 9],
] as const)("names an invalid value of %s.%s", async (section, field, value) => {
    const [firstRow, secondRow] = BACKUP[section];
    const content = patchBackup({ [section]: [firstRow, { ...secondRow, [field]: value }] });

    await expect(readContent(content)).rejects.toMatchObject({
        code: "invalidField",
        detail: `${section}[1].${field}`,
    });
});

test("names a required section that is missing", async () => {
    await expect(readContent(patchBackup({ history: undefined }))).rejects.toMatchObject({ detail: "history" });
});

test("reads a missing optional section as empty", async () => {
    expect((await readContent(patchBackup({ gameScores: undefined }))).gameScores).toEqual([]);
});

test("rejects a file over the size limit without reading it", async () => {
    const readBytes = jest.fn();

    await expect(readBackup({ size: MAX_BACKUP_SIZE + 1, readBytes })).rejects.toMatchObject({ code: "tooLarge" });
    expect(readBytes).not.toHaveBeenCalled();
});

test("replaces NUL and unpaired surrogates, and keeps pairs", () => {
    const favorites = [{ ...BACKUP.favorites[0], sentence: "a\0b\ud83d 🏠" }];

    expect(parseBackup(patchBackup({ favorites })).favorites[0].sentence).toBe("a\ufffdb\ufffd 🏠");
});

test("rejects every truncation", () => {
    const property = fc.property(fc.nat(JSON_TEXT.length - 1), (length) => {
        expect(() => parseBackup(JSON_TEXT.slice(0, length))).toThrow(BackupError);
    });
    fc.assert(property, { seed: 1 });
});

test("rejects arbitrary JSON as a row", () => {
    const property = fc.property(fc.constantFrom(...BACKUP_SECTIONS), fc.jsonValue(), (section, row) => {
        expect(() => parseBackup(patchBackup({ [section]: [row] }))).toThrow(BackupError);
    });
    fc.assert(property, { seed: 1 });
});

test("accepts every card schedule that ratings produce from a new or a restored card", () => {
    const ratings = fc.array(fc.tuple(fc.boolean(), fc.nat(2000)), { minLength: 1, maxLength: 30, size: "max" });
    const property = fc.property(backupArbitrary, ratings, ({ cardSchedules }, answers) => {
        for (const initialSchedule of [null, ...cardSchedules]) {
            let schedule: CardSchedule | null = initialSchedule;
            let time = Date.UTC(2026, 0);
            for (const [isKnown, elapsedDayCount] of answers) {
                time += elapsedDayCount * millisecondsInDay;
                schedule = scheduleReview(schedule, isKnown, new Date(time));
                const row = { lang: "en", headword: "house", ...schedule };
                expect(ROW_SCHEMAS.cardSchedules.parse(row)).toEqual(row);
            }
        }
    });
    fc.assert(property, { seed: 1, numRuns: 30 });
});
