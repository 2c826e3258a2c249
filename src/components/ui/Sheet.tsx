import type { ReactNode } from "react";
import { ScrollView } from "react-native";

import AppText from "@/components/ui/AppText";
import ModalWindow from "@/components/ui/ModalWindow";
import ScreenFooter from "@/components/ui/ScreenFooter";
import SheetSurface from "@/components/ui/SheetSurface";

type SheetProps = { title: string; footer?: ReactNode; onClose: () => void; children: ReactNode };

/** A bottom sheet with a title, scrolling content and a fixed `footer`, open for as long as it is mounted. */
export default function Sheet({ title, footer, onClose, children }: SheetProps): ReactNode {
    return (
        <ModalWindow justifyContent="flex-end" onClose={onClose}>
            <SheetSurface onClose={onClose}>
                <AppText role="heading" variant="title" className="px-4 pb-3">
                    {title}
                </AppText>
                <ScrollView
                    contentContainerClassName={`gap-3 px-4 ${footer ? "pb-2" : "pb-4"}`}
                    keyboardShouldPersistTaps="handled"
                >
                    {children}
                </ScrollView>
                {footer && <ScreenFooter>{footer}</ScreenFooter>}
            </SheetSurface>
        </ModalWindow>
    );
}
