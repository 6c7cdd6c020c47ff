export interface Sms {
  /** `to` is in E.164 form. */
  send(sms: { to: string; text: string }): Promise<void>;
}
