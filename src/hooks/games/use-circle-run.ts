import { useState } from "react";

import { useRuntime } from "@/context/runtime-context";
import { getRevealStep, getSecondsToNextStep, getStarCount, isCorrectGuess } from "@/domain/circle-quiz/reveal";
import { useStopwatch } from "@/hooks/games/use-stopwatch";
import { useWriteMutation } from "@/hooks/use-write-mutation";
import type { CircleLevel } from "@/models/circle-level";
import { type LevelCompletion, saveLevelCompletion } from "@/storage/user/quiz-progress-storage";

export type CircleRun = {
    step: number;
    countdownSec: number | null;
    starCount: number;
    guess: string;
    /** The last submitted guess, if it was incorrect. */
    incorrectGuess: string | null;
    setGuess: (guess: string) => void;
    submitGuess: () => void;
};

/** Runs one level: grows the circle, checks guesses, and calls `onComplete` once the correct one is saved. */
export function useCircleRun(level: CircleLevel, onComplete: (starCount: number) => void): CircleRun {
    const { databases, services } = useRuntime();
    const [startedAt] = useState(() => services.clock.getNow());
    const [guess, setGuess] = useState("");
    const [incorrectGuess, setIncorrectGuess] = useState<string | null>(null);
    const save = useWriteMutation(["quiz_progress", "test_sessions", "study_days"], (completion: LevelCompletion) =>
        saveLevelCompletion(databases.user, completion, services.clock.getNow()),
    );
    // The time stops at the correct guess, so retrying a failed save costs no star.
    const elapsedSec = useStopwatch(save.isIdle);
    const step = getRevealStep(elapsedSec);
    const countdownSec = getSecondsToNextStep(elapsedSec);
    const starCount = getStarCount(step);

    function submitGuess(): void {
        if (guess.trim() === "" || save.isPending) {
            return;
        }
        if (!isCorrectGuess(guess, level.word)) {
            services.haptics.playError();
            setIncorrectGuess(guess.trim());
            setGuess("");
            return;
        }
        services.haptics.playSuccess();
        setIncorrectGuess(null);
        save.mutate({ ...level, starCount, startedAt }, { onSuccess: () => onComplete(starCount) });
    }

    return { step, countdownSec, starCount, guess, incorrectGuess, setGuess, submitGuess };
}
