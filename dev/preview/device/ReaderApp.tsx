import { type ReactNode, useEffect, useState } from "react";
import { ScrollView, View } from "react-native";

import Button from "@/components/controls/Button";
import TextButton from "@/components/controls/TextButton";
import AppText from "@/components/ui/AppText";
import { MAX_INSTANT_TEXT_LENGTH } from "@/models/instant-lookup";

import type { FakeServices } from "../../fakes/create-fake-services";
import { ARTICLE_PARAGRAPHS, ARTICLE_TITLE, ARTICLE_URL } from "./sample-article";

const ARTICLE_ID = "reader-article";
const PARAGRAPH_STYLE = { fontFamily: "Georgia, serif", fontSize: 19, lineHeight: 31 };
const OVERSIZED_TEXT = "".padEnd(2 * MAX_INSTANT_TEXT_LENGTH, `${ARTICLE_PARAGRAPHS[0]} `);

type ReaderAppProps = { services: FakeServices };

/** Returns the last text selected in the article, because pressing a button clears the browser's selection. */
function useSelectedText(): string {
    const [selectedText, setSelectedText] = useState("");

    useEffect(() => {
        function handleSelectionChange(): void {
            const selection = document.getSelection();
            const text = selection?.toString().trim();
            if (selection && text && document.getElementById(ARTICLE_ID)?.contains(selection.anchorNode)) {
                setSelectedText(text);
            }
        }
        document.addEventListener("selectionchange", handleSelectionChange);
        return () => document.removeEventListener("selectionchange", handleSelectionChange);
    }, []);

    return selectedText;
}

/** Another app on the phone, with the three ways in which its text reaches the Instant Window. */
export default function ReaderApp({ services: { clipboard, instantWindow } }: ReaderAppProps): ReactNode {
    const selectedText = useSelectedText();
    const [copiedText, setCopiedText] = useState<string | null>(null);
    const status = `${copiedText === selectedText ? "Copied" : "Selected"}: ${selectedText}`;
    const buttonProps = { isDisabled: selectedText === "", className: "flex-1" };

    function handleCopy(): void {
        Object.assign(clipboard, { text: selectedText });
        setCopiedText(selectedText);
    }

    function handleShare(): void {
        instantWindow.sendText(`"${selectedText}"\n${ARTICLE_URL}`, "share");
    }

    return (
        <View className="flex-1">
            <ScrollView contentContainerClassName="gap-2 p-5">
                <View id={ARTICLE_ID} testID={ARTICLE_ID} className="gap-4">
                    <AppText variant="headwordMedium">{ARTICLE_TITLE}</AppText>
                    {ARTICLE_PARAGRAPHS.map((paragraph) => (
                        <AppText key={paragraph} style={PARAGRAPH_STYLE}>
                            {paragraph}
                        </AppText>
                    ))}
                </View>
                <TextButton
                    label="Share a text over the length limit"
                    onPress={() => instantWindow.sendText(OVERSIZED_TEXT, "share")}
                />
            </ScrollView>
            <View className="gap-2 bg-card p-4">
                <AppText variant="caption" color="muted" numberOfLines={1}>
                    {selectedText === "" ? "Select a word or a sentence. Esc is the back button." : status}
                </AppText>
                <View className="flex-row gap-2">
                    <Button variant="secondary" label="Copy" onPress={handleCopy} {...buttonProps} />
                    <Button variant="secondary" label="Share" onPress={handleShare} {...buttonProps} />
                    <Button label="Slovko" onPress={() => instantWindow.sendText(selectedText)} {...buttonProps} />
                </View>
            </View>
        </View>
    );
}
