import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import Chip from "@/components/controls/Chip";
import AppText from "@/components/ui/AppText";
import SectionLabel from "@/components/ui/SectionLabel";
import { useAnnouncement } from "@/hooks/use-announcement";
import { QUESTION_TYPES, type QuestionType } from "@/models/question";

type QuestionTypePickerProps = { value: QuestionType[]; onChange: (types: QuestionType[]) => void };

/** Selects any number of question types, and says so when none is selected. */
export default function QuestionTypePicker({ value, onChange }: QuestionTypePickerProps): ReactNode {
    const { t } = useTranslation("learn");
    const error = value.length === 0 ? t("test.noTypes") : undefined;
    useAnnouncement(error);

    function handleToggle(type: QuestionType): void {
        onChange(value.includes(type) ? value.filter((otherType) => otherType !== type) : [...value, type]);
    }

    return (
        <View>
            <SectionLabel>{t("test.typesLabel")}</SectionLabel>
            <View className="flex-row flex-wrap gap-x-2">
                {QUESTION_TYPES.map((type) => (
                    <Chip
                        key={type}
                        role="checkbox"
                        label={t(`test.types.${type}`)}
                        isSelected={value.includes(type)}
                        trailingIcon={value.includes(type) ? "checkmark" : "add"}
                        onPress={() => handleToggle(type)}
                    />
                ))}
            </View>
            {error !== undefined && (
                <AppText role="alert" variant="detail" color="error">
                    {error}
                </AppText>
            )}
        </View>
    );
}
