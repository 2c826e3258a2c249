import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import SelectRow from "@/components/controls/SelectRow";
import ColorRow from "@/components/settings/ColorRow";
import SliderRow from "@/components/controls/SliderRow";
import RowGroup from "@/components/ui/RowGroup";
import Section from "@/components/ui/Section";
import { useSetting, useUpdateSettings } from "@/hooks/use-settings";
import {
    DEFAULT_SETTINGS,
    MAX_WALLPAPER_FONT_SIZE,
    MIN_WALLPAPER_FONT_SIZE,
    type Settings,
    WALLPAPER_SOURCE_LISTS,
} from "@/models/settings";
import { BACKGROUND_SWATCHES } from "@/styles/swatches";

const INTERVALS_IN_MINUTES = [1, 5, 15, 30, 60, 180, 360, 1440];

type WallpaperOptionsProps = { isFallback: boolean };

/** The wallpaper's settings. `isFallback` adds the note that the selected list is empty. */
export default function WallpaperOptions({ isFallback }: WallpaperOptionsProps): ReactNode {
    const { t } = useTranslation("settings");
    const wallpaper = useSetting("wallpaper");
    const updateSettings = useUpdateSettings();
    // A restored backup may hold any interval.
    const intervals = [...new Set([...INTERVALS_IN_MINUTES, wallpaper.intervalMin])];

    function handleChange(patch: Partial<Settings["wallpaper"]>): void {
        void updateSettings({ wallpaper: { ...wallpaper, ...patch } });
    }

    function formatInterval(minutes: number): string {
        return minutes % 60 === 0
            ? t("wallpaper.hours", { count: minutes / 60 })
            : t("wallpaper.minutes", { count: minutes });
    }

    return (
        <Section footnote={t("wallpaper.wordsHint")}>
            <RowGroup>
                <SliderRow
                    icon="text-outline"
                    label={t("display.fontSize")}
                    min={MIN_WALLPAPER_FONT_SIZE}
                    max={MAX_WALLPAPER_FONT_SIZE}
                    step={2}
                    value={wallpaper.fontSize}
                    onChange={(fontSize) => handleChange({ fontSize })}
                />
                <ColorRow
                    icon="color-fill-outline"
                    label={t("display.background")}
                    swatches={BACKGROUND_SWATCHES}
                    value={wallpaper.bg}
                    defaultValue={DEFAULT_SETTINGS.wallpaper.bg}
                    displayedColor={wallpaper.bg}
                    onChange={(bg) => handleChange({ bg })}
                />
                <SelectRow
                    icon="albums-outline"
                    label={t("wallpaper.sourceList")}
                    description={isFallback ? t("wallpaper.fallback") : undefined}
                    options={WALLPAPER_SOURCE_LISTS.map((value) => ({
                        value,
                        label: t(`wallpaper.sourceLists.${value}`),
                    }))}
                    value={wallpaper.sourceList}
                    onChange={(sourceList) => handleChange({ sourceList })}
                />
                <SelectRow
                    icon="timer-outline"
                    label={t("wallpaper.interval")}
                    options={intervals.map((value) => ({ value, label: formatInterval(value) }))}
                    value={wallpaper.intervalMin}
                    onChange={(intervalMin) => handleChange({ intervalMin })}
                />
            </RowGroup>
        </Section>
    );
}
