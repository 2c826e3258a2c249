import type { ReactNode } from "react";

import ExportButton from "@/components/translate/ExportButton";
import GlossedDocumentView from "@/components/translate/GlossedDocumentView";
import GlossingProgress from "@/components/translate/GlossingProgress";
import PassageListSkeleton from "@/components/translate/PassageListSkeleton";
import QueryView from "@/components/ui/QueryView";
import Screen from "@/components/ui/Screen";
import { useDocumentGlossing } from "@/hooks/translate/use-document-glossing";

type DocumentReaderProps = { title: string; text: string; encoding?: string };

/** The screen that glosses `text` and shows its lines as they become ready. */
export default function DocumentReader({ title, text, encoding }: DocumentReaderProps): ReactNode {
    const { glossedDocument, status, cancelGlossing, resumeGlossing, restartGlossing } = useDocumentGlossing(text);
    const isDone = status === "done";

    return (
        <Screen
            title={title}
            actions={<ExportButton title={title} passages={glossedDocument?.passages ?? []} isDisabled={!isDone} />}
        >
            <QueryView
                query={{ data: glossedDocument, isError: status === "failed", refetch: restartGlossing }}
                skeleton={<PassageListSkeleton />}
            >
                {(snapshot) => (
                    <>
                        <GlossedDocumentView glossedDocument={snapshot} encoding={encoding} />
                        {!isDone && (
                            <GlossingProgress
                                percent={snapshot.progressPercent}
                                isRunning={status === "running"}
                                onCancel={cancelGlossing}
                                onResume={resumeGlossing}
                            />
                        )}
                    </>
                )}
            </QueryView>
        </Screen>
    );
}
