/** One finished test, circle quiz level or round of flash cards. `startedAt` is an ISO timestamp. */
export type TestSession = {
    kind: "mcq" | "circle" | "flash";
    source: string;
    types: string[];
    total: number;
    correct: number;
    startedAt: string;
};
