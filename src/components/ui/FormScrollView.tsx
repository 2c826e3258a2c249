import type { ReactNode } from "react";
import { KeyboardAwareScrollView } from "react-native-keyboard-controller";

/** Leaves room under the focused field for its error line and for `FormFooter`. */
const KEYBOARD_OFFSET = 112;

type FormScrollViewProps = { children: ReactNode };

/** The scrolling body of a form, which keeps the focused field above the keyboard. */
export default function FormScrollView({ children }: FormScrollViewProps): ReactNode {
    return (
        <KeyboardAwareScrollView
            bottomOffset={KEYBOARD_OFFSET}
            keyboardShouldPersistTaps="handled"
            style={{ flex: 1 }}
            contentContainerStyle={{ gap: 20, padding: 16 }}
        >
            {children}
        </KeyboardAwareScrollView>
    );
}
