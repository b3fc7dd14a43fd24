export interface SmsGateway {
  /** Rejects if the text was not taken. One that is still undelivered after `validMin` minutes is dropped. */
  send: (phone: string, text: string, validMin: number) => Promise<void>
}
