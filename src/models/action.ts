/** The label and handler of a button that a toast, banner or empty state draws. */
export type Action = { label: string; onPress: () => void };
