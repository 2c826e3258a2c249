import { Share } from "react-native";

import { nativePackages } from "@/services/native-packages";

export type TextFile = { name: string; mimeType: string; content: string };

export type Sharing = {
    shareText(text: string): Promise<void>;
    /** Writes `file` as UTF-8 and opens the share sheet. Android does not report whether the user completed it. */
    shareTextFile(file: TextFile): Promise<void>;
};

const RESERVED_FILE_NAME_CHARACTERS = /[\\/:*?"<>|%#[\]^{}`]/g;

/** Creates the service that opens Android's share sheet. */
export function createSharing(): Sharing {
    const { File, Paths } = nativePackages.loadFileSystem();
    const { shareAsync } = nativePackages.loadSharing();
    return {
        async shareText(text) {
            await Share.share({ message: text });
        },
        async shareTextFile({ name, mimeType, content }) {
            const file = new File(Paths.cache, "exports", name.replace(RESERVED_FILE_NAME_CHARACTERS, "_"));
            file.create({ intermediates: true, overwrite: true });
            file.write(content);
            await shareAsync(file.uri, { mimeType });
        },
    };
}
