import { useRef, useState } from "react";

import { useRuntime } from "@/context/runtime-context";
import { useWriteMutation } from "@/hooks/use-write-mutation";
import type { Deck, FlashCard } from "@/models/flash-card";
import type { TestSession } from "@/models/test-session";
import {
    type CardRating,
    saveCardRating,
    type SavedCardRating,
    undoCardRating,
} from "@/storage/user/card-schedule-storage";

const TABLES = ["card_schedules", "test_sessions", "study_days"] as const;

type CardRatings = {
    /** One rating for each card before the current one. */
    ratings: SavedCardRating[];
    /** The number of ratings that could not be saved. Their card stays the current one. */
    failureCount: number;
    rateCard: (isKnown: boolean) => void;
    undoRating: () => void;
};

/** Saves each rating of a round as it is given, so that leaving early loses none. */
export function useCardRatings(cards: FlashCard[], source: Deck["source"]): CardRatings {
    const { databases, services } = useRuntime();
    const [startedAt] = useState(() => services.clock.getNow().toISOString());
    const [ratings, setRatings] = useState<SavedCardRating[]>([]);
    const [failureCount, setFailureCount] = useState(0);
    // A second tap can arrive before the pending state of a mutation is rendered.
    const isWritingRef = useRef(false);
    const saveMutation = useWriteMutation(TABLES, (rating: CardRating) =>
        saveCardRating(databases.user, rating, services.clock.getNow()),
    );
    const undoMutation = useWriteMutation(TABLES, (rating: SavedCardRating) => undoCardRating(databases.user, rating));

    function handleSettled(): void {
        isWritingRef.current = false;
    }

    function rateCard(isKnown: boolean): void {
        const word = cards[ratings.length];
        if (isWritingRef.current || !word) {
            return;
        }
        const correct = ratings.filter((rating) => rating.isKnown).length + Number(isKnown);
        const session: TestSession = { kind: "flash", source, types: [], total: cards.length, correct, startedAt };
        isWritingRef.current = true;
        services.haptics.playSelection();
        saveMutation.mutate(
            { word, isKnown, finishedSession: ratings.length === cards.length - 1 ? session : null },
            {
                onSuccess: (rating) => setRatings([...ratings, rating]),
                onError: () => setFailureCount(failureCount + 1),
                onSettled: handleSettled,
            },
        );
    }

    function undoRating(): void {
        const lastRating = ratings.at(-1);
        if (isWritingRef.current || !lastRating) {
            return;
        }
        isWritingRef.current = true;
        undoMutation.mutate(lastRating, {
            onSuccess: () => setRatings(ratings.slice(0, -1)),
            onSettled: handleSettled,
        });
    }

    return { ratings, failureCount, rateCard, undoRating };
}
