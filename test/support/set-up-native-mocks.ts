import "react-native-gesture-handler/jestSetup";

import { configure } from "@testing-library/react-native";
import { ScrollView } from "react-native";

jest.mock("react-native-worklets", () => jest.requireActual("react-native-worklets/src/mock"));
jest.mock("react-native-keyboard-controller", () => jest.requireActual("react-native-keyboard-controller/jest"));
jest.mock(
    "react-native-safe-area-context",
    () => jest.requireActual("react-native-safe-area-context/jest/mock").default,
);

jest.requireActual("react-native-reanimated").setUpTests();

// The preset's ScrollView mock has no native view tag, which Reanimated's `useScrollOffset` requires.
jest.mocked(ScrollView.prototype.getScrollableNode).mockReturnValue(1);

// The first render of a screen includes Babel's transform of its modules.
configure({ asyncUtilTimeout: 30_000 });
