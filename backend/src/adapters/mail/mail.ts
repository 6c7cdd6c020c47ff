export interface Mail {
  send(mail: { to: string; subject: string; text: string }): Promise<void>;
}
