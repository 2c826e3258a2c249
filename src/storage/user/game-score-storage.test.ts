import { openTestDatabases } from "../../../test/support/test-databases";
import { getLastGridSize, listBestScores, saveGameScore } from "./game-score-storage";
import { listStudyDays } from "./study-day-storage";

/** Saves `games` one minute apart, and returns the user database. */
async function saveGames(games: { gridSize: number; score: number }[]) {
    const { user } = await openTestDatabases();
    for (const [index, game] of games.entries()) {
        const playedAt = new Date(2026, 2, 18, 10, index).toISOString();
        await saveGameScore(user, { ...game, durationSec: 60, playedAt });
    }
    return user;
}

test("lists the five best scores of each size", async () => {
    const games = [30, 60, 10, 50, 20, 40].map((score) => ({ gridSize: 5, score }));
    const scores = await listBestScores(await saveGames([...games, { gridSize: 4, score: 10 }]));

    expect(scores.map(({ gridSize, score }) => `${gridSize}:${score}`).join(" ")).toBe("4:10 5:60 5:50 5:40 5:30 5:20");
});

test("returns the size of the latest game", async () => {
    const user = await saveGames([8, 4, 6].map((gridSize) => ({ gridSize, score: 10 })));

    expect(await getLastGridSize(user)).toBe(6);
});

test("counts a saved game for the streak", async () => {
    expect(await listStudyDays(await saveGames([{ gridSize: 4, score: 10 }]))).toEqual(["2026-03-18"]);
});
