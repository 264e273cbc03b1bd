/** The look of what the system draws: date dialogs, the share sheet, the navigation bar and the root view. */
export interface SystemTheme {
  /** Null follows the device's setting. Any other value also changes the result of `useColorScheme`. */
  setColorScheme(colorScheme: 'light' | 'dark' | null): void;
  /** The root view shows during screen transitions and behind the keyboard. */
  setBackgroundColor(color: string): Promise<void>;
}
