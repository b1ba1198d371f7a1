export interface ShareSheet {
  shareText(text: string): Promise<void>;
  shareImage(uri: string): Promise<void>;
  copyText(text: string): Promise<void>;
}
