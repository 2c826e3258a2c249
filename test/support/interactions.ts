import { act, fireEvent, fireEventAsync, screen, within } from "@testing-library/react-native";

export const SEARCH_LABEL = "Search the dictionary";

/** Waits for the control with `role` and accessible `name`, and presses it. */
export async function pressControl(role: string, name: string | RegExp) {
    const control = await screen.findByRole(role, { name });
    // The handler's own promise is not awaited, because it may wait for the answer to a dialog.
    await act(async () => {
        fireEvent.press(control);
    });
}

export function pressButton(name: string | RegExp) {
    return pressControl("button", name);
}

/** Performs `actionName` on `element`, as a screen reader does. */
export function performAccessibilityAction(element: ReturnType<typeof screen.getByRole>, actionName: string) {
    return fireEventAsync(element, "accessibilityAction", { nativeEvent: { actionName } });
}

/** Waits for the field with `label`, and replaces its text. */
export async function enterText(label: string, text: string) {
    await fireEventAsync.changeText(await screen.findByLabelText(label), text);
}

/** Types `query` on Home and returns queries scoped to its suggestions. */
export async function searchDictionary(query: string) {
    await enterText(SEARCH_LABEL, query);
    return within(await screen.findByTestId("suggestions"));
}

/** Searches for `headword` on Home and opens its entry. */
export async function openEntry(headword: string) {
    const suggestions = await searchDictionary(headword);
    const [row] = await suggestions.findAllByLabelText(new RegExp(`^${headword},`));
    await fireEventAsync.press(row);
    await screen.findByRole("heading", { name: headword });
}

/** Returns the labels of Home's tabs in display order. */
export function getHomeTabLabels() {
    return within(screen.getByTestId("home-tabs"))
        .getAllByRole("tab")
        .map((tab) => tab.props.accessibilityLabel);
}
