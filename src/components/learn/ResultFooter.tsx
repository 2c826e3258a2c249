import type { ReactNode } from "react";
import { View } from "react-native";

import Button from "@/components/controls/Button";
import ScreenFooter from "@/components/ui/ScreenFooter";
import type { Action } from "@/models/action";

type ResultFooterProps = { primaryAction: Action; secondaryAction?: Action };

/** The buttons under a result: side by side while their labels fit, and otherwise the primary one on top. */
export default function ResultFooter({ primaryAction, secondaryAction }: ResultFooterProps): ReactNode {
    return (
        <ScreenFooter>
            <View className="flex-row flex-wrap-reverse gap-2.5">
                {secondaryAction && <Button variant="secondary" className="max-w-full grow" {...secondaryAction} />}
                <Button className="max-w-full grow" {...primaryAction} />
            </View>
        </ScreenFooter>
    );
}
