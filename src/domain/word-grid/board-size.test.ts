import { getBoardSize } from "./board-size";

test.each([
    { gridSize: 5, windowWidth: 360, maxHeight: 400, width: 328, height: 328 },
    { gridSize: 5, windowWidth: 360, maxHeight: 300, width: 300, height: 300 },
    { gridSize: 7, windowWidth: 360, maxHeight: 400, width: 336, height: 336 },
    { gridSize: 8, windowWidth: 360, maxHeight: 400, width: 336, height: 384 },
    { gridSize: 8, windowWidth: 360, maxHeight: 320, width: 336, height: 320 },
    { gridSize: 8, windowWidth: 412, maxHeight: 400, width: 384, height: 384 },
])(
    "size $gridSize in $windowWidth×$maxHeight dp is $width×$height dp",
    ({ gridSize, windowWidth, maxHeight, ...expected }) => {
        expect(getBoardSize(gridSize, { contentWidth: windowWidth - 32, windowWidth, maxHeight })).toEqual(expected);
    },
);
