import { useMutation, type UseMutationResult } from "@tanstack/react-query";
import { useTranslation } from "react-i18next";

import { useServices } from "@/context/runtime-context";
import { useShowToast } from "@/context/toast-context";
import type { GlossedPassage } from "@/domain/documents/document";
import { describeExportFile, type ExportFormat, formatExport } from "@/domain/documents/document-export";
import { useSetting } from "@/hooks/use-settings";
import { yieldToEventLoop } from "@/utils/event-loop";

const CHUNKS_PER_TASK = 300;

/** Yields to the event loop as it goes, because formatting a large document takes seconds on a phone. */
async function joinChunks(chunks: Iterable<string>): Promise<string> {
    const formattedChunks: string[] = [];
    for (const chunk of chunks) {
        formattedChunks.push(chunk);
        if (formattedChunks.length % CHUNKS_PER_TASK === 0) {
            await yieldToEventLoop();
        }
    }
    return formattedChunks.join("");
}

/** Shares `passages` as a file with the glosses that are on screen. A failure is shown to the user. */
export function useDocumentExport(
    title: string,
    passages: GlossedPassage[],
): UseMutationResult<void, Error, ExportFormat> {
    const { t } = useTranslation();
    const { sharing } = useServices();
    const showToast = useShowToast();
    const hideEasyWords = useSetting("hideEasyWords");

    return useMutation({
        mutationFn: async (format: ExportFormat) => {
            const content = await joinChunks(formatExport(passages, { format, hideEasyWords }));
            await sharing.shareTextFile({ ...describeExportFile(title, format), content });
        },
        onError: () => showToast({ message: t("shareFailed") }),
    });
}
