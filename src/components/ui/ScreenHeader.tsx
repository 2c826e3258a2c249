import { useNavigation } from "@react-navigation/native";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Text, View } from "react-native";

import IconButton from "@/components/controls/IconButton";

export type ScreenHeaderProps = {
    title?: string;
    /** `tab` has no leading button, `stack` a back arrow, and `modal` a close button. */
    kind?: "tab" | "stack" | "modal";
    actions?: ReactNode;
};

/** The centered small-caps header. It uses the system font, because Inter has no small capitals. */
export default function ScreenHeader({ title, kind = "stack", actions }: ScreenHeaderProps): ReactNode {
    const navigation = useNavigation();
    const { t } = useTranslation();

    return (
        <View className="h-14 flex-row items-center justify-between border-b border-border px-1">
            <View className="w-12">
                {kind !== "tab" && (
                    <IconButton
                        icon={kind === "modal" ? "close" : "arrow-back"}
                        label={t(kind === "modal" ? "actions.close" : "actions.back")}
                        color="foreground"
                        onPress={() => navigation.goBack()}
                    />
                )}
            </View>
            {title !== undefined && (
                <Text
                    role="heading"
                    numberOfLines={1}
                    maxFontSizeMultiplier={1.3}
                    className="flex-1 text-center text-[20px] font-bold text-foreground"
                    style={{ fontVariant: ["small-caps"] }}
                >
                    {title}
                </Text>
            )}
            <View className="min-w-12 flex-row justify-end">{actions}</View>
        </View>
    );
}
