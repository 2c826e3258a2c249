import { cleanupAsync } from "@testing-library/react-native/pure";

// The library's own hook yields to the event loop before it unmounts, which lets pending timers update state outside
// act(). Hooks run in the order of their registration, so this file precedes every import of the library's main entry.
afterEach(() => cleanupAsync());
