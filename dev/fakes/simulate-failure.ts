/** Throws the error of a failed `operation` when `shouldFail` is true. */
export function simulateFailure(shouldFail: boolean, operation: string): void {
    if (shouldFail) {
        throw new Error(`Simulated failure of ${operation}`);
    }
}
