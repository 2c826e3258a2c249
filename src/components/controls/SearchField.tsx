import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import IconButton from "@/components/controls/IconButton";
import ThemedTextInput, { type ThemedTextInputProps } from "@/components/controls/ThemedTextInput";
import Icon from "@/components/ui/Icon";

type SearchFieldProps = Pick<ThemedTextInputProps, "ref" | "autoFocus" | "onSubmitEditing"> & {
    value: string;
    onChangeText: (text: string) => void;
    /** Shown in place of the clear button while the field is empty. */
    emptyAccessory?: ReactNode;
};

/** The dictionary's search input. */
export default function SearchField({ emptyAccessory, ...inputProps }: SearchFieldProps): ReactNode {
    const { t } = useTranslation(["dictionary", "common"]);
    const [isFocused, setIsFocused] = useState(false);

    return (
        <View
            className={`min-h-12 flex-row items-center rounded-card border-[1.5px] bg-card pl-3.5 ${isFocused ? "border-accent" : "border-border"}`}
        >
            <Icon name="search" color={isFocused ? "accent" : "muted"} />
            <ThemedTextInput
                aria-label={t("search.label")}
                placeholder={t("search.placeholder")}
                autoCapitalize="none"
                autoCorrect={false}
                enterKeyHint="search"
                onFocus={() => setIsFocused(true)}
                onBlur={() => setIsFocused(false)}
                className="min-h-12 min-w-0 flex-1 px-2.5 py-2"
                {...inputProps}
            />
            {/* Depends on the text alone: mounting a view while the input takes focus keeps Android's keyboard closed. */}
            {inputProps.value === "" ? (
                emptyAccessory
            ) : (
                <IconButton
                    icon="close-circle"
                    size={20}
                    label={t("common:actions.clearText")}
                    onPress={() => inputProps.onChangeText("")}
                />
            )}
        </View>
    );
}
