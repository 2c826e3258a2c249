import type { TimePicker } from "@/services/time-picker";

export type FakeTimePicker = TimePicker & {
    /** The time that the user picks, or null to cancel. */
    nextTime: string | null;
    initialTimes: string[];
};

/** Creates a time dialog that returns `nextTime`. */
export function createFakeTimePicker(): FakeTimePicker {
    const fake: FakeTimePicker = {
        nextTime: null,
        initialTimes: [],
        async pickTime(initialTime) {
            fake.initialTimes.push(initialTime);
            return fake.nextTime;
        },
    };
    return fake;
}
