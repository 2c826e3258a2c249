import type { ReactNode } from "react";
import { ScrollView, View } from "react-native";

import AppText from "@/components/ui/AppText";
import ModalWindow from "@/components/ui/ModalWindow";

type DialogProps = { title: string; buttons: ReactNode; onClose: () => void; children: ReactNode };

/** A centered dialog with scrolling content and fixed `buttons`, open for as long as it is mounted. */
export default function Dialog({ title, buttons, onClose, children }: DialogProps): ReactNode {
    return (
        <ModalWindow justifyContent="center" onClose={onClose}>
            <View className="mx-6 mb-16 shrink rounded-dialog border border-border bg-background">
                <ScrollView contentContainerClassName="gap-3 px-5 pb-3 pt-5" keyboardShouldPersistTaps="handled">
                    <AppText role="heading" variant="title">
                        {title}
                    </AppText>
                    {children}
                </ScrollView>
                <View className="gap-2 px-5 pb-5 pt-2">{buttons}</View>
            </View>
        </ModalWindow>
    );
}
