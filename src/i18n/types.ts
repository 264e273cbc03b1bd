import type { en } from './en';

/** A node with `other` is a plural entry, selected by the `count` parameter. */
type KeyPaths<Node> = {
  [Key in keyof Node & string]: Node[Key] extends string | { one: string; other: string }
    ? Key
    : `${Key}.${KeyPaths<Node[Key]>}`;
}[keyof Node & string];

export type TranslationKey = KeyPaths<typeof en>;
export type TranslationParams = Record<string, string | number>;

/** Untranslated user-facing text, as domain functions return it. */
export interface Message {
  key: TranslationKey;
  params?: TranslationParams;
}
