/** Asks for a time in a modal HTML dialog. Resolves to HH:mm, or to null when the user cancels. */
export function pickBrowserTime(initialTime: string): Promise<string | null> {
    const input = Object.assign(document.createElement("input"), {
        type: "time",
        value: initialTime,
        required: true,
        ariaLabel: "Time",
    });
    const form = Object.assign(document.createElement("form"), { method: "dialog" });
    form.style.cssText = "display: flex; gap: 8px";
    form.append(
        input,
        Object.assign(document.createElement("button"), { textContent: "OK", value: "confirm" }),
        Object.assign(document.createElement("button"), { textContent: "Cancel", formNoValidate: true }),
    );
    const dialog = document.createElement("dialog");
    dialog.style.cssText = "margin: auto; padding: 20px; border: 0; border-radius: 16px";
    dialog.append(form);
    document.body.append(dialog);
    dialog.showModal();
    return new Promise((resolve) => {
        dialog.addEventListener("close", () => {
            dialog.remove();
            resolve(dialog.returnValue === "confirm" ? input.value : null);
        });
    });
}
