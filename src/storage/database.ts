export type SqlValue = string | number | null | Uint8Array;

export type PreparedStatement = {
    executeAsync<Row>(parameters: SqlValue[]): Promise<{ getAllAsync(): Promise<Row[]> }>;
};

/** The subset of expo-sqlite's asynchronous API that storage functions use. */
export type Database = {
    getAllAsync<Row>(sql: string, parameters: SqlValue[]): Promise<Row[]>;
    getFirstAsync<Row>(sql: string, parameters: SqlValue[]): Promise<Row | null>;
    runAsync(sql: string, parameters: SqlValue[]): Promise<{ changes: number }>;
    prepareAsync(sql: string): Promise<PreparedStatement>;
    execAsync(sql: string): Promise<void>;
};

/** `dictionary` is read-only and replaced by app updates; `user` holds everything that the user created. */
export type Databases = { dictionary: Database; user: Database };
