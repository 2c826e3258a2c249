import { useQuery, type UseQueryResult } from "@tanstack/react-query";

import { useIsAppActive } from "@/hooks/use-is-app-active";

/** Reads state that the user can change in system settings, and reads it again whenever the app resumes. */
export function useDeviceState<State>(name: string, readState: () => Promise<State>): UseQueryResult<State> {
    const isAppActive = useIsAppActive();
    return useQuery({
        queryKey: ["device-state", name],
        queryFn: readState,
        enabled: isAppActive,
        staleTime: 0,
        gcTime: 0,
    });
}
