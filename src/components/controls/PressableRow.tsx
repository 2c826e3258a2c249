import type { ReactNode } from "react";
import { Pressable, type PressableProps, View } from "react-native";

import AppText from "@/components/ui/AppText";
import Icon, { type IconName } from "@/components/ui/Icon";

export type RowContent = {
    label: string;
    description?: string;
    icon?: IconName;
    isDestructive?: boolean;
    isDisabled?: boolean;
};

type PressableRowProps = RowContent &
    Pick<PressableProps, "role" | "aria-checked"> & { value?: string; onPress: () => void; children?: ReactNode };

/** The layout that all rows of a `RowGroup` share. `children` is the trailing element. */
export default function PressableRow({
    label,
    description,
    icon,
    value,
    isDestructive = false,
    isDisabled = false,
    onPress,
    children,
    ...accessibilityProps
}: PressableRowProps): ReactNode {
    return (
        <Pressable
            {...accessibilityProps}
            aria-label={value === undefined ? label : `${label}, ${value}`}
            accessibilityHint={description}
            disabled={isDisabled}
            onPress={() => onPress()}
            className={`min-h-[52px] flex-row items-center gap-3 px-4 py-2.5 active:bg-border ${isDisabled ? "opacity-40" : ""}`}
        >
            {icon && <Icon name={icon} color={isDestructive ? "error" : "muted"} />}
            <View className="flex-1">
                <View className="flex-row flex-wrap items-center justify-between gap-x-3">
                    <AppText color={isDestructive ? "error" : "foreground"} className="max-w-full">
                        {label}
                    </AppText>
                    {value !== undefined && (
                        <AppText variant="detail" color="muted" className="max-w-full">
                            {value}
                        </AppText>
                    )}
                </View>
                {description !== undefined && (
                    <AppText variant="caption" color="muted">
                        {description}
                    </AppText>
                )}
            </View>
            {children}
        </Pressable>
    );
}
