import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";

import IconButton from "@/components/controls/IconButton";
import OptionSheet from "@/components/controls/OptionSheet";
import type { GlossedPassage } from "@/domain/documents/document";
import { EXPORT_FORMATS } from "@/domain/documents/document-export";
import { useDocumentExport } from "@/hooks/translate/use-document-export";

type ExportButtonProps = { title: string; passages: GlossedPassage[]; isDisabled: boolean };

/** Shares a text as .txt, and asks for the format of subtitles. */
export default function ExportButton({ title, passages, isDisabled }: ExportButtonProps): ReactNode {
    const { t } = useTranslation("fileTranslator");
    const { mutate: exportDocument, isPending } = useDocumentExport(title, passages);
    const [isSheetOpen, setIsSheetOpen] = useState(false);
    const hasCues = Boolean(passages.at(-1)?.block.cue);

    return (
        <>
            <IconButton
                icon="share-social-outline"
                label={t("export.title")}
                isDisabled={isDisabled || isPending}
                onPress={() => (hasCues ? setIsSheetOpen(true) : exportDocument("txt"))}
            />
            {isSheetOpen && (
                <OptionSheet
                    title={t("export.title")}
                    options={EXPORT_FORMATS.map((value) => ({
                        value,
                        ...t(`export.${value}`, { returnObjects: true }),
                    }))}
                    onSelect={(format) => exportDocument(format)}
                    onClose={() => setIsSheetOpen(false)}
                />
            )}
        </>
    );
}
