/** Android's system Back action. */
export interface BackButton {
  /** The newest listener receives each press, in place of navigation, until it unsubscribes. */
  interceptPresses(listener: () => void): () => void;
}
