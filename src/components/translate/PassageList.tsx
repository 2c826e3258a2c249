import type { ReactNode } from "react";
import { FlatList } from "react-native";

import PassageCard from "@/components/translate/PassageCard";
import type { GlossedPassage } from "@/domain/documents/document";
import type { Language } from "@/models/language";

type PassageListProps = { passages: GlossedPassage[]; lang: Language };

/** A document's lines as a virtualized list of cards. */
export default function PassageList({ passages, lang }: PassageListProps): ReactNode {
    return (
        <FlatList
            testID="passage-list"
            data={passages}
            renderItem={({ item }) => <PassageCard passage={item} lang={lang} />}
            initialNumToRender={8}
            maxToRenderPerBatch={4}
            windowSize={5}
        />
    );
}
