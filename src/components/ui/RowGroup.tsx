import { Children, Fragment, isValidElement, type ReactNode } from "react";
import { View } from "react-native";

import ListSeparator from "@/components/ui/ListSeparator";

type RowGroupProps = { children: ReactNode; testID?: string };

/** A card of rows with a hairline between each two. */
export default function RowGroup({ children, testID }: RowGroupProps): ReactNode {
    const rows = Children.toArray(children).filter(isValidElement);

    return (
        <View testID={testID} className="overflow-hidden rounded-card bg-card">
            {rows.map((row, index) => (
                <Fragment key={row.key}>
                    {index > 0 && <ListSeparator />}
                    {row}
                </Fragment>
            ))}
        </View>
    );
}
