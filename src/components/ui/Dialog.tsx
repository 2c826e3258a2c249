import type { ReactNode } from "react";
import { ScrollView, View } from "react-native";

import AppText from "@/components/ui/AppText";
import ModalWindow from "@/components/ui/ModalWindow";

type DialogProps = { title: string; onClose: () => void; children: ReactNode };

/** A centered dialog, open for as long as it is mounted. */
export default function Dialog({ title, onClose, children }: DialogProps): ReactNode {
    return (
        <ModalWindow justifyContent="center" onClose={onClose}>
            <View className="mx-6 mb-16 shrink rounded-dialog border border-border bg-background">
                <ScrollView contentContainerClassName="gap-3 p-5" keyboardShouldPersistTaps="handled">
                    <AppText role="heading" variant="title">
                        {title}
                    </AppText>
                    {children}
                </ScrollView>
            </View>
        </ModalWindow>
    );
}
