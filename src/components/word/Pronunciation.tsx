import type { ReactNode } from "react";

import AppText from "@/components/ui/AppText";

type PronunciationProps = { ipa: string | null | undefined };

/** An IPA transcription between slashes; nothing without `ipa`. Screen readers cannot speak it, so they skip it. */
export default function Pronunciation({ ipa }: PronunciationProps): ReactNode {
    if (!ipa) {
        return null;
    }
    return <AppText aria-hidden variant="mono" color="muted" className="max-w-full">{`/${ipa}/`}</AppText>;
}
