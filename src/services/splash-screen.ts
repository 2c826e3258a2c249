import { nativePackages } from "@/services/native-packages";
import type { Services } from "@/services/services";

/** Keeps the splash screen visible until `hide` is called, so that the first frame has the stored theme. */
export function createSplashScreen(): Services["splashScreen"] {
    const { hide, preventAutoHideAsync } = nativePackages.loadSplashScreen();
    void preventAutoHideAsync();
    return { hide };
}
