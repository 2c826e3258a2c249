import { type ReactNode, useState } from "react";
import { ScrollView } from "react-native";

import Button from "@/components/controls/Button";
import AppText from "@/components/ui/AppText";
import type { IconName } from "@/components/ui/Icon";
import IconBadge from "@/components/ui/IconBadge";
import { useTheme } from "@/context/theme-context";
import type { Action } from "@/models/action";

/** In lines of the title. In a lower area the icon would push the action out of view. */
const MIN_LINE_COUNT_WITH_ICON = 8;

type EmptyStateProps = {
    icon: IconName;
    title: string;
    message?: string;
    action: Action;
    children?: ReactNode;
};

/** Fills a screen or list that has nothing to show, and offers the next step. */
export default function EmptyState({ icon, title, message, action, children }: EmptyStateProps): ReactNode {
    const { lineHeight } = useTheme().typography.title;
    const [hasIcon, setHasIcon] = useState(true);

    return (
        <ScrollView
            onLayout={({ nativeEvent }) =>
                setHasIcon(nativeEvent.layout.height >= MIN_LINE_COUNT_WITH_ICON * lineHeight)
            }
            contentContainerClassName="grow items-center justify-center gap-2 px-8 py-4"
            keyboardShouldPersistTaps="handled"
        >
            {hasIcon && <IconBadge icon={icon} size={56} />}
            <AppText role="heading" variant="title" className="mt-1 text-center">
                {title}
            </AppText>
            {message !== undefined && (
                <AppText variant="detail" color="muted" className="text-center">
                    {message}
                </AppText>
            )}
            <Button label={action.label} onPress={action.onPress} className="mt-2" />
            {children}
        </ScrollView>
    );
}
