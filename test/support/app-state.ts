import { act } from "@testing-library/react-native";
import { AppState, type AppStateStatus } from "react-native";

/** Replaces the `AppState` mock for one test file. The returned function sends the app to `state`. */
export function mockAppState() {
    const listeners = new Set<(state: AppStateStatus) => void>();
    beforeEach(() => {
        AppState.currentState = "active";
        jest.mocked(AppState.addEventListener).mockImplementation((_type, listener) => {
            listeners.add(listener);
            return { remove: () => listeners.delete(listener) };
        });
    });
    return (state: AppStateStatus) =>
        act(async () => {
            AppState.currentState = state;
            [...listeners].forEach((listener) => listener(state));
        });
}
