import { useEffect, useState } from "react";

import { useDatabases } from "@/context/runtime-context";
import type { GlossedDocument } from "@/domain/documents/document";
import { glossDocument } from "@/storage/glossing/document-gloss-storage";

type GlossingStatus = "running" | "canceled" | "done" | "failed";

export type DocumentGlossing = {
    /** Undefined until the first lines are glossed. */
    glossedDocument: GlossedDocument | undefined;
    status: GlossingStatus;
    cancelGlossing: () => void;
    resumeGlossing: () => void;
    restartGlossing: () => void;
};

/** Glosses the `text` of the first render step by step, until it is done, canceled or unmounted. */
export function useDocumentGlossing(text: string): DocumentGlossing {
    const databases = useDatabases();
    const [snapshots, setSnapshots] = useState(() => glossDocument(databases, text));
    const [glossedDocument, setGlossedDocument] = useState<GlossedDocument>();
    const [status, setStatus] = useState<GlossingStatus>("running");

    useEffect(() => {
        let isActive = status === "running";
        async function consumeSnapshots(): Promise<void> {
            while (isActive) {
                const { done, value } = await snapshots.next();
                if (done) {
                    return;
                }
                setGlossedDocument(value);
                if (value.progressPercent === 100) {
                    setStatus("done");
                }
            }
        }
        consumeSnapshots().catch(() => setStatus("failed"));
        return () => {
            isActive = false;
        };
    }, [snapshots, status]);

    function restartGlossing(): void {
        setSnapshots(glossDocument(databases, text));
        setStatus("running");
    }

    return {
        glossedDocument,
        status,
        cancelGlossing: () => setStatus("canceled"),
        resumeGlossing: () => setStatus("running"),
        restartGlossing,
    };
}
