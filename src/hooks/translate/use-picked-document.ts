import { useMutation } from "@tanstack/react-query";
import { useEffect, useState } from "react";

import { useServices } from "@/context/runtime-context";
import { type DocumentReadResult, readDocument } from "@/domain/documents/document-reading";
import type { DecodedText } from "@/utils/decode-text";

type PickedDocument = { name: string } & (
    DocumentReadResult | { status: "none" | "reading" } | { status: "failed"; reason: "readFailed" }
);

type DocumentPicker = {
    pickedDocument: PickedDocument;
    pickDocument: () => void;
    selectDecoding: (decoding: DecodedText) => void;
};

/** Opens the file picker on mount and reads the picked file. A canceled pick changes nothing. */
export function usePickedDocument(): DocumentPicker {
    const { filePicker } = useServices();
    const [pickedDocument, setPickedDocument] = useState<PickedDocument>({ name: "", status: "none" });

    const { mutate: pickDocument } = useMutation({
        mutationFn: async () => {
            const file = await filePicker.pickFile();
            if (file === null) {
                return;
            }
            setPickedDocument({ name: file.name, status: "reading" });
            setPickedDocument({ name: file.name, ...(await readDocument(file)) });
        },
        onError: () => setPickedDocument({ name: "", status: "failed", reason: "readFailed" }),
    });

    useEffect(() => pickDocument(), [pickDocument]);

    function selectDecoding({ text, encoding }: DecodedText): void {
        setPickedDocument({ name: pickedDocument.name, status: "decoded", text, encoding });
    }

    return { pickedDocument, pickDocument, selectDecoding };
}
