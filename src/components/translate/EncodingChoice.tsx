import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import Button from "@/components/controls/Button";
import SettingsRow from "@/components/controls/SettingsRow";
import Banner from "@/components/ui/Banner";
import RowGroup from "@/components/ui/RowGroup";
import ScreenScrollView from "@/components/ui/ScreenScrollView";
import Section from "@/components/ui/Section";
import type { EncodingOption } from "@/domain/documents/document-reading";

type EncodingChoiceProps = {
    fileName: string;
    options: EncodingOption[];
    onSelect: (option: EncodingOption) => void;
    onPickFile: () => void;
};

/** Says that a file is not Unicode, and offers each legacy encoding with a preview line. */
export default function EncodingChoice({ fileName, options, onSelect, onPickFile }: EncodingChoiceProps): ReactNode {
    const { t } = useTranslation("fileTranslator");

    return (
        <ScreenScrollView>
            <Banner
                tone="error"
                title={t("failures.unknownEncoding.title")}
                message={t("failures.unknownEncoding.message", { name: fileName })}
            />
            <Section title={t("encodings.prompt")}>
                <RowGroup>
                    {options.map((option) => (
                        <SettingsRow
                            key={option.encoding}
                            label={t(`encodings.${option.encoding}`)}
                            value={option.preview}
                            onPress={() => onSelect(option)}
                        />
                    ))}
                </RowGroup>
            </Section>
            <Button variant="secondary" label={t("file.chooseAnother")} onPress={onPickFile} />
        </ScreenScrollView>
    );
}
