import type { ReactNode } from "react";
import { View } from "react-native";

import ListSeparator from "@/components/ui/ListSeparator";
import SectionLabel from "@/components/ui/SectionLabel";

type RowDividerProps<Item> = {
    item: Item;
    previousItem: Item | undefined;
    getSectionTitle?: (item: Item) => string;
    action?: ReactNode;
};

/** The title and `action` of the section that `item` starts, or else the hairline below `previousItem`. */
export default function RowDivider<Item>({
    item,
    previousItem,
    getSectionTitle,
    action,
}: RowDividerProps<Item>): ReactNode {
    const title = getSectionTitle?.(item);
    const previousTitle = previousItem === undefined ? undefined : getSectionTitle?.(previousItem);

    if (title === undefined || title === previousTitle) {
        return previousItem !== undefined && <ListSeparator />;
    }
    return (
        <View className="min-h-10 flex-row items-center justify-between pl-4">
            <SectionLabel className="shrink">{title}</SectionLabel>
            {action}
        </View>
    );
}
