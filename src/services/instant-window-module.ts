import { type NativeModule, requireNativeModule } from "expo";

/** `text` is null for the "clipboard" source, which the activity reports once its window has focus. */
export type NativeInstantRequest = { id: number; source: "selection" | "share" | "clipboard"; text: string | null };

declare class InstantWindowModule extends NativeModule<{ onRequest(request: NativeInstantRequest): void }> {
    getRequest(): NativeInstantRequest | null;
    isInFront(): boolean;
    hasReadableClip(): Promise<boolean>;
    finish(): Promise<void>;
    openMainApp(url: string): Promise<void>;
}

/** Loads the native side of modules/instant-window. */
export function loadInstantWindowModule(): InstantWindowModule {
    return requireNativeModule<InstantWindowModule>("InstantWindow");
}
