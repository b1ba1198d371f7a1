export interface AppIcons {
  /** Null brings the main icon back. Choosing the icon in use does nothing. */
  choose(name: string | null): Promise<void>;
}
