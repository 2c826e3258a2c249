import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import DocumentReader from "@/components/translate/DocumentReader";
import EncodingChoice from "@/components/translate/EncodingChoice";
import PassageListSkeleton from "@/components/translate/PassageListSkeleton";
import EmptyState from "@/components/ui/EmptyState";
import Screen from "@/components/ui/Screen";
import { usePickedDocument } from "@/hooks/translate/use-picked-document";

/** Picks a file, and shows its lines or the reason why it cannot be read. */
export default function PickedDocumentView(): ReactNode {
    const { t } = useTranslation("fileTranslator");
    const { pickedDocument, pickDocument, selectDecoding } = usePickedDocument();
    const { name, status } = pickedDocument;

    if (status === "decoded") {
        return <DocumentReader title={name} text={pickedDocument.text} encoding={pickedDocument.encoding} />;
    }
    return (
        <Screen title={t("file.title")}>
            {status === "none" && (
                <EmptyState
                    icon="document-text-outline"
                    title={t("file.prompt")}
                    message={t("file.promptMessage")}
                    action={{ label: t("file.choose"), onPress: pickDocument }}
                />
            )}
            {status === "reading" && <PassageListSkeleton />}
            {status === "unknownEncoding" && (
                <EncodingChoice
                    fileName={name}
                    options={pickedDocument.options}
                    onSelect={selectDecoding}
                    onPickFile={pickDocument}
                />
            )}
            {status === "failed" && (
                <EmptyState
                    icon="alert-circle-outline"
                    title={t(`failures.${pickedDocument.reason}.title`)}
                    message={t(`failures.${pickedDocument.reason}.message`, { name })}
                    action={{ label: t("file.chooseAnother"), onPress: pickDocument }}
                />
            )}
        </Screen>
    );
}
