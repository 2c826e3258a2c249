import { type ReactNode, useState } from "react";
import { FlatList } from "react-native";

import InstantSheet from "@/components/instant-window/InstantSheet";
import PassageCard from "@/components/translate/PassageCard";
import type { GlossedPassage } from "@/domain/documents/document";
import type { TextSelection } from "@/models/instant-lookup";
import type { Language } from "@/models/language";

type PassageListProps = { passages: GlossedPassage[]; lang: Language };

/** A document's lines as a virtualized list of cards, which open the Instant Window. */
export default function PassageList({ passages, lang }: PassageListProps): ReactNode {
    const [selection, setSelection] = useState<TextSelection | null>(null);

    return (
        <>
            <FlatList
                testID="passage-list"
                data={passages}
                renderItem={({ item }) => <PassageCard passage={item} lang={lang} onSelect={setSelection} />}
                initialNumToRender={8}
                maxToRenderPerBatch={4}
                windowSize={5}
            />
            {selection && <InstantSheet selection={selection} onClose={() => setSelection(null)} />}
        </>
    );
}
