import type { ReactNode } from "react";

import InstantContent from "@/components/instant-window/InstantContent";
import ModalWindow from "@/components/ui/ModalWindow";
import SheetSurface from "@/components/ui/SheetSurface";
import type { WordLinkTarget } from "@/domain/links/deep-link";
import type { TextSelection } from "@/models/instant-lookup";
import type { WordKey } from "@/models/word";
import { useRootNavigation } from "@/navigation/use-root-navigation";

type InstantSheetProps = { selection: TextSelection; onClose: () => void };

/** The Instant Window as a sheet inside the app, open for as long as it is mounted. */
export default function InstantSheet({ selection, onClose }: InstantSheetProps): ReactNode {
    const navigation = useRootNavigation();

    function handleOpenInApp(target: WordLinkTarget, word: WordKey): void {
        onClose();
        navigation.push(target === "word" ? "WordDetail" : "WordEditor", word);
    }

    return (
        <ModalWindow justifyContent="flex-end" onClose={onClose}>
            <SheetSurface onClose={onClose}>
                <InstantContent initialSelection={selection} onOpenInApp={handleOpenInApp} />
            </SheetSurface>
        </ModalWindow>
    );
}
