import { Gesture, type TapGesture } from "react-native-gesture-handler";

/** The default of 500 ms would cancel a press that rests on its highlighted target. */
const MAX_PRESS_DURATION_MS = 5000;

/** Creates a tap that may be held, with callbacks on the JavaScript thread. */
export function createPressGesture(): TapGesture {
    return Gesture.Tap().runOnJS(true).maxDuration(MAX_PRESS_DURATION_MS);
}
