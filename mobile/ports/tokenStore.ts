/** Where the session token is kept between launches. */
export interface TokenStore {
  /** Null where there is none, or none that can be read. */
  read: () => Promise<string | null>
  write: (token: string) => Promise<void>
  clear: () => Promise<void>
}
