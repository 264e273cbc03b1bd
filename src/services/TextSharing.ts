export interface TextSharing {
  /** Opens the share sheet with `text`. */
  share(text: string): Promise<void>;
}
