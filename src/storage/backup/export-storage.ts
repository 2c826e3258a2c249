import { BACKUP_SECTIONS, type BackupData, type BackupSection } from "@/models/backup-rows";
import { TABLE_MAPPINGS } from "@/storage/backup/table-mappings";
import type { Database } from "@/storage/database";
import { runInTransaction } from "@/storage/transaction";

async function readSection(user: Database, section: BackupSection): Promise<unknown[]> {
    const { table, columns, listFields = [], booleanFields = [] } = TABLE_MAPPINGS[section];
    const selection = Object.entries(columns).map(([field, column]) => `${column} AS ${field}`);
    // Lists order rows with equal timestamps by rowid, so the file keeps that order.
    const rows = await user.getAllAsync<Record<string, unknown>>(
        `SELECT ${selection.join(", ")} FROM ${table} ORDER BY rowid`,
        [],
    );
    for (const row of rows) {
        for (const field of listFields) {
            row[field] = JSON.parse(String(row[field]));
        }
        for (const field of booleanFields) {
            row[field] = row[field] === 1;
        }
    }
    return rows;
}

/** Reads every user table in one transaction, so that no write falls between two of them. */
export function readBackupData(user: Database): Promise<BackupData> {
    return runInTransaction(user, async () => {
        const data: Partial<Record<BackupSection, unknown[]>> = {};
        for (const section of BACKUP_SECTIONS) {
            data[section] = await readSection(user, section);
        }
        return data as BackupData;
    });
}
