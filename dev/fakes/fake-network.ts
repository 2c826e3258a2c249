import type { Network } from "@/services/network";

export type FakeNetwork = Network & { isConnected: boolean };

/** Creates a connected network. */
export function createFakeNetwork(): FakeNetwork {
    const fake: FakeNetwork = { isConnected: true, isOnline: async () => fake.isConnected };
    return fake;
}
