import type { SectionChange } from "@/models/backup-file";
import { BACKUP_SECTIONS, type BackupData, type BackupSection } from "@/models/backup-rows";
import { TABLE_MAPPINGS, type TableMapping } from "@/storage/backup/table-mappings";
import type { Database, SqlValue } from "@/storage/database";
import { runInTransaction } from "@/storage/transaction";
import { trimHistory } from "@/storage/user/history-storage";

// Values are bound one by one, because SQLite's JSON parser may round a REAL. A statement takes 32,766 of them.
const ROWS_PER_STATEMENT = 250;

function toSqlValue(value: unknown): SqlValue {
    if (Array.isArray(value)) {
        return JSON.stringify(value);
    }
    return typeof value === "boolean" ? Number(value) : (value as SqlValue);
}

async function queryNumber(user: Database, sql: string, parameters: SqlValue[] = []): Promise<number> {
    const [{ value }] = await user.getAllAsync<{ value: number | null }>(`SELECT (${sql}) AS value`, parameters);
    return value ?? 0;
}

/** Returns the number of rows that were inserted or updated. */
async function upsertRows<Row>(user: Database, mapping: TableMapping<Row>, rows: Row[]): Promise<number> {
    const { table, columns, derivedColumns = {}, conflictUpdate } = mapping;
    const fields = Object.keys(columns) as (keyof Row)[];
    const derivations = Object.values(derivedColumns);
    const columnNames = [...Object.values(columns), ...Object.keys(derivedColumns)];
    const placeholders = `(${columnNames.map(() => "?").join(", ")})`;
    const { changes } = await user.runAsync(
        `INSERT INTO ${table} (${columnNames.join(", ")}) VALUES ${rows.map(() => placeholders).join(", ")}
         ON CONFLICT DO ${conflictUpdate === undefined ? "NOTHING" : `UPDATE ${conflictUpdate}`}`,
        rows.flatMap((row) => [
            ...fields.map((field) => toSqlValue(row[field])),
            ...derivations.map((deriveValue) => deriveValue(row)),
        ]),
    );
    return changes;
}

async function mergeSection<Section extends BackupSection>(
    user: Database,
    data: BackupData,
    section: Section,
): Promise<SectionChange> {
    const mapping = TABLE_MAPPINGS[section];
    const rows = data[section];
    const countRows = (): Promise<number> => queryNumber(user, `SELECT count(*) FROM ${mapping.table}`);
    const previousRowCount = await countRows();
    let changedCount = 0;
    for (let offset = 0; offset < rows.length; offset += ROWS_PER_STATEMENT) {
        changedCount += await upsertRows(user, mapping, rows.slice(offset, offset + ROWS_PER_STATEMENT));
    }
    const addedCount = (await countRows()) - previousRowCount;
    return { section, addedCount, updatedCount: changedCount - addedCount };
}

/** Merges the history and applies its cap. Only the rows that remain count as added. */
async function mergeHistory(user: Database, data: BackupData): Promise<SectionChange> {
    const previousMaxId = await queryNumber(user, "SELECT max(id) FROM history");
    const change = await mergeSection(user, data, "history");
    await trimHistory(user);
    const addedCount = await queryNumber(user, "SELECT count(*) FROM history WHERE id > ?", [previousMaxId]);
    return { ...change, addedCount };
}

/** Merges `data` into the user database in one transaction, and lists the sections that changed. */
export function restoreBackupData(user: Database, data: BackupData): Promise<SectionChange[]> {
    return runInTransaction(user, async () => {
        const changes: SectionChange[] = [];
        for (const section of BACKUP_SECTIONS) {
            changes.push(await (section === "history" ? mergeHistory(user, data) : mergeSection(user, data, section)));
        }
        return changes.filter(({ addedCount, updatedCount }) => addedCount + updatedCount > 0);
    });
}
