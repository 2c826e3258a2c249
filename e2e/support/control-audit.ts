import { expect, type Page } from "@playwright/test";

import { MIN_TARGET_SIZE } from "@/styles/layout";

const CONTROL_ROLES = ["button", "link", "tab", "radio", "checkbox", "switch", "slider", "searchbox", "textbox"];
// react-native-web gives a tab index to every Pressable, with or without a role, and to a modal's focus trap.
const FOCUSABLE_SELECTOR = '[tabindex="0"]:not([role="presentation"])';
const CONTROL_SELECTOR = [FOCUSABLE_SELECTOR, "input", "textarea", ...CONTROL_ROLES.map((role) => `[role="${role}"]`)];

type Control = { role: string | null; label: string; width: number; height: number };

function readVisibleControls(page: Page): Promise<Control[]> {
    return page.locator(CONTROL_SELECTOR.join()).evaluateAll((elements: HTMLElement[]) =>
        elements
            .filter((element) => element.checkVisibility() && element.closest('[aria-hidden="true"]') === null)
            .map((element) => ({
                role: element.getAttribute("role") ?? (element.matches("input, textarea") ? "textbox" : null),
                // Icon glyphs are private-use characters, which a screen reader does not speak.
                label: (element.getAttribute("aria-label") ?? element.innerText).replace(/\p{Co}/gu, "").trim(),
                width: element.offsetWidth,
                height: element.offsetHeight,
            })),
    );
}

function isValidControl({ role, label, width, height }: Control, minWidth: number) {
    return role !== null && label !== "" && width >= minWidth && height >= MIN_TARGET_SIZE;
}

/** Fails the test, without stopping it, if a visible control lacks a role, a label or a 48 dp target. */
export async function auditControls(page: Page, screenName: string, minWidth = MIN_TARGET_SIZE) {
    const invalidControls = (await readVisibleControls(page)).filter((control) => !isValidControl(control, minWidth));
    const descriptions = invalidControls.map(
        ({ role, label, width, height }) => `${role} "${label}" ${width}×${height}`,
    );
    expect.soft(descriptions, `controls without a role, a label or a 48 dp target in ${screenName}`).toEqual([]);
}
