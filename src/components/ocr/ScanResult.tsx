import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import ChipGroup from "@/components/controls/ChipGroup";
import IconButton from "@/components/controls/IconButton";
import InstantSheet from "@/components/instant-window/InstantSheet";
import TokenPanel from "@/components/instant-window/TokenPanel";
import RegionMap from "@/components/ocr/RegionMap";
import StepFooter from "@/components/ocr/StepFooter";
import { joinBlocks, listTextRegions, toTextSelection, unwrapLines } from "@/domain/ocr/text-regions";
import { useSetting, useUpdateSettings } from "@/hooks/use-settings";
import type { TextSelection } from "@/models/instant-lookup";
import type { ImageFile, RecognizedBlock } from "@/models/recognized-text";
import { OCR_DETAILS, type Settings } from "@/models/settings";
import { useRootNavigation } from "@/navigation/use-root-navigation";

type ScanResultProps = { image: ImageFile; blocks: RecognizedBlock[]; onRetake: () => void };

/** The photo above its recognized text. A tap on a region in either opens the Instant Window. */
export default function ScanResult({ image, blocks, onRetake }: ScanResultProps): ReactNode {
    const { t } = useTranslation(["ocr", "settings"]);
    const navigation = useRootNavigation();
    const detail = useSetting("ocrDetail");
    const updateSettings = useUpdateSettings();
    const [isZoomed, setIsZoomed] = useState(false);
    const [selectedIndex, setSelectedIndex] = useState<number>();
    const [selection, setSelection] = useState<TextSelection | null>(null);
    const regions = listTextRegions(blocks, detail);

    function handleSelect(index: number): void {
        setSelectedIndex(index);
        setSelection(toTextSelection(regions[index]));
    }

    function handleDetailChange(ocrDetail: Settings["ocrDetail"]): void {
        setSelectedIndex(undefined);
        updateSettings({ ocrDetail });
    }

    function handleGlossAll(): void {
        navigation.push("FileTranslator", { text: joinBlocks(blocks), title: t("result.documentTitle") });
    }

    return (
        <>
            <View className="flex-row items-end pb-1 pl-4 pr-1 pt-3">
                <View className="flex-1">
                    <ChipGroup
                        label={t("settings:ocr.detail")}
                        options={OCR_DETAILS.map((value) => ({
                            value,
                            label: t(`settings:ocr.details.${value}.label`),
                        }))}
                        value={detail}
                        onChange={handleDetailChange}
                    />
                </View>
                <IconButton
                    icon={isZoomed ? "contract-outline" : "expand-outline"}
                    color="foreground"
                    label={t(isZoomed ? "result.zoomOut" : "result.zoomIn")}
                    onPress={() => setIsZoomed(!isZoomed)}
                />
            </View>
            <RegionMap
                image={image}
                boxes={regions.map(({ box }) => box)}
                selectedIndex={selectedIndex}
                isZoomed={isZoomed}
                onSelect={handleSelect}
            />
            <View className="border-b border-border px-3.5 pt-1">
                <TokenPanel
                    key={detail}
                    testID="text-regions"
                    tokens={regions.map(({ text }) => ({ text: unwrapLines(text), label: text }))}
                    selectedIndexes={selectedIndex === undefined ? [] : [selectedIndex]}
                    onSelect={handleSelect}
                />
            </View>
            <StepFooter label={t("result.glossAll")} onPress={handleGlossAll} onRetake={onRetake} />
            {selection && <InstantSheet selection={selection} onClose={() => setSelection(null)} />}
        </>
    );
}
