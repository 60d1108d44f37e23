/** A button that a component renders in its own style. */
export type Action = { label: string; onPress: () => void };
