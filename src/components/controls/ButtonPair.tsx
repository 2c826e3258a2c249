import type { ReactNode } from "react";
import { View } from "react-native";

import Button, { type ButtonProps } from "@/components/controls/Button";

type ButtonPairProps = { secondary: ButtonProps; primary: ButtonProps };

/** Two buttons of equal width, with the primary one on the right. */
export default function ButtonPair({ secondary, primary }: ButtonPairProps): ReactNode {
    return (
        <View className="flex-row gap-2.5">
            <Button variant="secondary" className="flex-1" {...secondary} />
            <Button className="flex-1" {...primary} />
        </View>
    );
}
