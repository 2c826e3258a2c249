import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";

import IconButton from "@/components/controls/IconButton";
import SettingsRow from "@/components/controls/SettingsRow";
import RowGroup from "@/components/ui/RowGroup";
import Sheet from "@/components/ui/Sheet";
import type { GlossedPassage } from "@/domain/documents/document";
import { EXPORT_FORMATS, type ExportFormat } from "@/domain/documents/document-export";
import { useDocumentExport } from "@/hooks/translate/use-document-export";

const FORMAT_ICONS = { txt: "document-text-outline", srt: "film-outline" } as const;

type ExportButtonProps = { title: string; passages: GlossedPassage[]; isDisabled: boolean };

/** Shares a text as .txt, and asks for the format of subtitles. */
export default function ExportButton({ title, passages, isDisabled }: ExportButtonProps): ReactNode {
    const { t } = useTranslation("fileTranslator");
    const { mutate: exportDocument, isPending } = useDocumentExport(title, passages);
    const [isSheetOpen, setIsSheetOpen] = useState(false);
    const hasCues = Boolean(passages.at(-1)?.block.cue);

    function handleExport(format: ExportFormat): void {
        setIsSheetOpen(false);
        exportDocument(format);
    }

    return (
        <>
            <IconButton
                icon="share-social-outline"
                label={t("export.title")}
                isDisabled={isDisabled || isPending}
                onPress={() => (hasCues ? setIsSheetOpen(true) : exportDocument("txt"))}
            />
            {isSheetOpen && (
                <Sheet title={t("export.title")} onClose={() => setIsSheetOpen(false)}>
                    <RowGroup>
                        {EXPORT_FORMATS.map((format) => (
                            <SettingsRow
                                key={format}
                                icon={FORMAT_ICONS[format]}
                                {...t(`export.${format}`, { returnObjects: true })}
                                onPress={() => handleExport(format)}
                            />
                        ))}
                    </RowGroup>
                </Sheet>
            )}
        </>
    );
}
