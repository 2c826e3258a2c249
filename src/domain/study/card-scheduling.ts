import { type Card, createEmptyCard, fsrs, Rating } from "ts-fsrs";

import type { CardSchedule } from "@/models/flash-card";

// Without short-term steps every interval is at least a day, so a finished review stays finished until tomorrow.
const scheduler = fsrs({ enable_short_term: false });

function toFsrsCard(schedule: CardSchedule, now: Date): Card {
    return {
        ...createEmptyCard(schedule.dueAt),
        state: schedule.state,
        stability: schedule.stability,
        difficulty: schedule.difficulty,
        scheduled_days: schedule.scheduledDays,
        learning_steps: schedule.learningSteps,
        reps: schedule.reviewCount,
        lapses: schedule.lapseCount,
        // ts-fsrs rejects a negative interval, which a device clock that was set back would produce.
        last_review: new Date(Math.min(Date.parse(schedule.reviewedAt), now.getTime())),
    };
}

/** Applies one rating at `now` to `schedule`, which is null for a word that has never been rated. */
export function scheduleReview(schedule: CardSchedule | null, isKnown: boolean, now: Date): CardSchedule {
    const previousCard: Card = schedule === null ? createEmptyCard(now) : toFsrsCard(schedule, now);
    const { card } = scheduler.next(previousCard, now, isKnown ? Rating.Good : Rating.Again);
    return {
        dueAt: card.due.toISOString(),
        reviewedAt: now.toISOString(),
        isKnown,
        state: card.state,
        stability: card.stability,
        difficulty: card.difficulty,
        scheduledDays: card.scheduled_days,
        learningSteps: card.learning_steps,
        reviewCount: card.reps,
        lapseCount: card.lapses,
    };
}
