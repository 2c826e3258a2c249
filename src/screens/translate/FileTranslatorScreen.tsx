import type { ReactNode } from "react";

import DocumentReader from "@/components/translate/DocumentReader";
import PickedDocumentView from "@/components/translate/PickedDocumentView";
import type { RootScreenProps } from "@/navigation/root-routes";

/** Glosses the route's `text`, or without one a file that the user picks. */
export default function FileTranslatorScreen({ route: { params } }: RootScreenProps<"FileTranslator">): ReactNode {
    return params ? (
        <DocumentReader key={params.text} title={params.title} text={params.text} />
    ) : (
        <PickedDocumentView />
    );
}
