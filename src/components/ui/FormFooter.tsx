import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { KeyboardStickyView } from "react-native-keyboard-controller";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import Button from "@/components/controls/Button";
import ScreenFooter from "@/components/ui/ScreenFooter";
import { useTheme } from "@/context/theme-context";

type FormFooterProps = { isSaving: boolean; onSave: () => void };

/** A form's Save button, which stays above the keyboard. */
export default function FormFooter({ isSaving, onSave }: FormFooterProps): ReactNode {
    const { t } = useTranslation();
    const { colors } = useTheme();
    const insets = useSafeAreaInsets();

    return (
        <KeyboardStickyView offset={{ opened: insets.bottom }} style={{ backgroundColor: colors.background }}>
            <ScreenFooter>
                <Button label={t("actions.save")} isBusy={isSaving} onPress={onSave} />
            </ScreenFooter>
        </KeyboardStickyView>
    );
}
