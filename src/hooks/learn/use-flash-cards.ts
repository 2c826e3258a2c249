import { useQuery, type UseQueryResult } from "@tanstack/react-query";

import { useRuntime, useServices } from "@/context/runtime-context";
import { useSetting } from "@/hooks/use-settings";
import { type Deck, type FlashCard, MAX_ROUND_SIZE, type RoundOptions } from "@/models/flash-card";
import { createRound } from "@/storage/study/deck-storage";

/** Returns a function that completes the options of a new round with the study direction and a fresh seed. */
export function useCreateRoundOptions(): (deck: Deck, roundSize?: number) => RoundOptions {
    const { random } = useServices();
    const direction = useSetting("studyDirection");

    return (deck, roundSize = MAX_ROUND_SIZE) => ({ deck, roundSize, direction, seed: random.createSeed() });
}

/** Creates the cards of one round. No write refreshes them. */
export function useFlashCards(options: RoundOptions): UseQueryResult<FlashCard[]> {
    const { databases, services } = useRuntime();

    return useQuery({
        queryKey: ["flash-cards", options],
        queryFn: () => createRound(databases, options, services.clock.getNow()),
        gcTime: 0,
    });
}
