/** Every reason that the server gives for saying no, with its HTTP status and English text. */
const refusals = {
  signed_out: [401, 'Please sign in again.'],

  top_up_needed: [402, 'You don’t have enough credits. Top up to go on.'],

  account_banned: [403, 'This account has been banned.'],
  agent_suspended: [403, 'A moderator has suspended this Digital Self.'],
  agent_paused: [403, 'This Digital Self isn’t taking messages right now. Nothing was charged.'],
  agent_chat_only: [403, 'Write to this Digital Self from its own chat.'],
  chat_to_rate: [403, 'You can rate a Digital Self once it has answered you.'],
  blocked: [403, 'You can’t reach this person.'],
  follow_to_call: [403, 'You can only call people you follow.'],
  callee_only: [403, 'Only the person being called can do that.'],
  repost_not_public: [403, 'Only public posts can be reposted.'],
  story_not_kept: [403, 'Stories can’t be reposted or saved.'],
  moderators_only: [403, 'Only moderators can do that.'],
  not_yours: [403, 'Only its author can do that.'],
  receipt_not_yours: [403, 'That purchase was made for another account.'],

  not_found: [404, 'We couldn’t find that. It may have been removed.'],

  busy: [409, 'They are on another call.'],
  already_in_call: [409, 'You are already in a call.'],
  not_ringing: [409, 'That call is no longer ringing.'],
  price_raised: [409, 'The price has gone up since you agreed to it. Nothing was charged.'],
  handle_taken: [409, 'Someone already has that handle.'],
  purchase_pending: [
    409,
    'The store hasn’t confirmed your payment yet. Your credits come once it does.',
  ],
  payout_pending: [409, 'You already have a payout on its way.'],

  request_too_large: [413, 'That is more than we can take at once.'],
  upload_too_large: [413, 'Files can be up to 100 MB.'],

  invalid_value: [422, 'Something in the request isn’t valid.'],
  address_invalid: [422, 'Enter an email address, or a phone number with its country code.'],
  country_code_missing: [422, 'Start the number with its country code, such as +1 or +44.'],
  code_invalid: [422, 'That code isn’t right. Check it and try again.'],
  code_expired: [422, 'That code no longer works. Ask for a new one.'],
  birth_date_invalid: [422, 'Enter your real date of birth.'],
  under_age: [422, 'You must be 13 or older to use Meanwhile.'],
  adults_only: [422, 'You must be 18 or older for this.'],
  handle_invalid: [422, 'Use 3 to 30 letters, numbers or underscores.'],
  handle_mismatch: [422, 'That isn’t your handle.'],
  name_missing: [422, 'Enter a name.'],
  text_missing: [422, 'Write something first.'],
  text_too_long: [422, 'That is too long. Please shorten it.'],
  message_too_long: [422, 'Messages can be up to 4,000 characters.'],
  post_too_long: [422, 'Posts can be up to 2,000 characters.'],
  media_too_many: [422, 'A post can have up to 10 photos and videos.'],
  story_media_too_many: [422, 'A story holds one photo or clip.'],
  highlight_not_story: [422, 'Only a story can be kept as a highlight.'],
  moment_needs_clip: [422, 'A Moment is one video clip.'],
  clip_too_short: [422, 'That clip is too short. A Moment lasts at least 3 seconds.'],
  clip_too_long: [422, 'That clip is too long. A Moment lasts up to 60 seconds.'],
  edits_not_moment: [422, 'Only a Moment can have music, a filter or stickers.'],
  overlays_too_many: [422, 'A Moment can have up to 20 texts and stickers.'],
  voice_too_long: [422, 'Voice notes can be up to 5 minutes.'],
  upload_wrong_kind: [422, 'That kind of file can’t be sent this way.'],
  location_invalid: [422, 'That isn’t a place on the map.'],
  nothing_to_translate: [422, 'That message has no text to translate.'],
  not_yourself: [422, 'You can’t do that with your own account.'],
  tone_samples_missing: [422, 'Write at least three sample replies.'],
  tone_samples_too_many: [422, 'Ten sample replies are the most it can hold.'],
  topics_too_many: [422, 'Twenty topics are the most it can hold.'],
  price_invalid: [422, 'Choose a whole number from 0 to 1,000 credits.'],
  agent_not_set_up: [422, 'Finish setting up your Digital Self first.'],
  note_too_long: [422, 'Notes can be up to 20,000 characters.'],
  knowledge_full: [
    422,
    'Your Digital Self holds up to 200 items or 20 MB. Remove something first.',
  ],
  end_date_invalid: [422, 'Enter a real date as the last day.'],
  file_no_text: [
    422,
    'That file has no text to read. If it is a scan or a photo, add the original or type a note.',
  ],
  file_locked: [422, 'That file is locked with a password. Save a copy without one and add that.'],
  file_format_unknown: [
    422,
    'That file’s format is unknown to us. Save it as PDF, Word (.docx), Excel (.xlsx), CSV, text, Markdown or HTML.',
  ],
  file_too_complex: [422, 'That file is too complex to read. Split it into smaller files.'],
  file_damaged: [422, 'That file is damaged. Save or export it again.'],
  photo_unreadable: [422, 'We couldn’t read that file as a photo.'],
  recording_unreadable: [422, 'We couldn’t read that video or sound. Use MP4, MOV, WebM or M4A.'],
  receipt_refused: [422, 'The store didn’t confirm that purchase, so no credits were added.'],
  payout_too_small: [422, 'A payout needs at least 1,000 earned credits.'],

  rate_limited: [429, 'That was a lot at once. Wait a little and try again.'],

  server_error: [500, 'Something went wrong on our side. Please try again.'],

  code_not_sent: [502, 'We couldn’t send a code to that address. Try again, or use another.'],
  storage_unavailable: [502, 'We can’t save files right now. Try again soon.'],
  store_unavailable: [502, 'We can’t check purchases with the store right now. Try again soon.'],
  translation_unavailable: [502, 'We couldn’t translate that right now. Try again soon.'],
  speech_unavailable: [502, 'We can’t turn speech into text right now. Try typing instead.'],
  model_unavailable: [502, 'The Digital Self can’t answer right now. Try again soon.'],
} as const satisfies Record<string, readonly [status: number, message: string]>;

export type RefusalCode = keyof typeof refusals;

/** What travels as `{error}`. `field` names the input that the reason belongs beside. */
export interface RefusalBody {
  code: RefusalCode;
  message: string;
  field?: string;
  /** With `account_banned`: why, in the moderator's words. */
  reason?: string;
  /** With `rate_limited`: how long until the allowance is renewed. */
  retryAfterSec?: number;
}

export const refusalMessages = Object.fromEntries(
  Object.entries(refusals).map(([code, [, message]]) => [code, message]),
) as Record<RefusalCode, string>;

export function isRefusalCode(text: string): text is RefusalCode {
  return Object.hasOwn(refusals, text);
}

export class Refusal extends Error {
  readonly code: RefusalCode;
  readonly status: number;
  readonly field?: string;
  readonly reason?: string;
  readonly retryAfterSec?: number;

  constructor(code: RefusalCode, details: Partial<Omit<RefusalBody, 'code'>> = {}) {
    super(details.message ?? refusalMessages[code]);
    this.code = code;
    this.status = refusals[code][0];
    this.field = details.field;
    this.reason = details.reason;
    this.retryAfterSec = details.retryAfterSec;
  }

  toJSON(): RefusalBody {
    return {
      code: this.code,
      message: this.message,
      field: this.field,
      reason: this.reason,
      retryAfterSec: this.retryAfterSec,
    };
  }
}
