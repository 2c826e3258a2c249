import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import Button from "@/components/controls/Button";
import WallpaperOptions from "@/components/settings/WallpaperOptions";
import WallpaperPreview from "@/components/settings/WallpaperPreview";
import CardsSkeleton from "@/components/skeletons/CardsSkeleton";
import Banner from "@/components/ui/Banner";
import QueryView from "@/components/ui/QueryView";
import Screen from "@/components/ui/Screen";
import ScreenFooter from "@/components/ui/ScreenFooter";
import ScreenScrollView from "@/components/ui/ScreenScrollView";
import { useWallpaperActivation, useWallpaperWords } from "@/hooks/settings/use-wallpaper";

const SKELETON_ROWS = [{ height: 192 }, { height: 250 }];

/** The live wallpaper's preview and settings. */
export default function WallpaperSettingsScreen(): ReactNode {
    const { t } = useTranslation("settings");
    const query = useWallpaperWords();
    const { isActive, isPending, activateWallpaper } = useWallpaperActivation();

    return (
        <Screen title={t("wallpaper.title")}>
            <QueryView query={query} skeleton={<CardsSkeleton rows={SKELETON_ROWS} />}>
                {({ words, isFallback }) => (
                    <>
                        <ScreenScrollView>
                            <WallpaperPreview words={words} />
                            <WallpaperOptions isFallback={isFallback} />
                        </ScreenScrollView>
                        <ScreenFooter>
                            {isActive ? (
                                <Banner tone="success" message={t("wallpaper.active")} />
                            ) : (
                                <Button
                                    label={t("wallpaper.activate")}
                                    isBusy={isPending}
                                    onPress={activateWallpaper}
                                />
                            )}
                        </ScreenFooter>
                    </>
                )}
            </QueryView>
        </Screen>
    );
}
