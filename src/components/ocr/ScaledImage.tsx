import type { ReactNode } from "react";
import { Image, View } from "react-native";

import type { ImageFile } from "@/models/recognized-text";

type ScaledImageProps = { image: ImageFile; scale: number; children: ReactNode };

/** Draws `image` at `scale`, as the origin of absolutely positioned `children`. */
export default function ScaledImage({ image, scale, children }: ScaledImageProps): ReactNode {
    const size = { width: image.width * scale, height: image.height * scale };

    return (
        <View style={size}>
            {/* Android decodes a local file at the first size of its view, so a zoom would stay blurred. */}
            <Image key={scale} aria-hidden source={{ uri: image.uri }} style={size} />
            {children}
        </View>
    );
}
