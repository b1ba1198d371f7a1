/** The phone's keychain. Values can vanish in a restore, and can outlive an uninstall. */
export interface SecretStore {
  read(name: string): Promise<string | null>;
  write(name: string, value: string): Promise<void>;
  remove(name: string): Promise<void>;
}
