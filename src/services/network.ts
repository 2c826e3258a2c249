import { nativePackages } from "@/services/native-packages";

export type Network = { isOnline(): Promise<boolean> };

/** Creates the service that reads Android's connectivity state. It sends no request. */
export function createNetwork(): Network {
    const { getNetworkStateAsync } = nativePackages.loadNetwork();
    return { isOnline: async () => (await getNetworkStateAsync()).isInternetReachable === true };
}
