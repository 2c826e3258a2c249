import { lightFormat } from "date-fns/lightFormat";

import { nativePackages } from "@/services/native-packages";

export type TimePicker = {
    /** Takes and returns a time as HH:mm. Resolves to null when the user cancels. */
    pickTime(initialTime: string): Promise<string | null>;
};

/** Creates the service that opens Android's time dialog in the device's clock format. */
export function createTimePicker(): TimePicker {
    const { DateTimePickerAndroid } = nativePackages.loadDateTimePicker();
    const { getCalendars } = nativePackages.loadLocalization();
    return {
        pickTime(initialTime) {
            const [hours, minutes] = initialTime.split(":").map(Number);
            return new Promise((resolve, reject) => {
                DateTimePickerAndroid.open({
                    mode: "time",
                    value: new Date(2000, 0, 1, hours, minutes),
                    is24Hour: getCalendars()[0].uses24hourClock ?? true,
                    onValueChange: (_event, date) => resolve(lightFormat(date, "HH:mm")),
                    onDismiss: () => resolve(null),
                    onError: reject,
                });
            });
        },
    };
}
