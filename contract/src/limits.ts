const megabyte = 1024 * 1024;

export const limits = {
  minimumAge: 13,
  adultAge: 18,
  codeLength: 6,
  handleLength: { min: 3, max: 30 },
  displayNameLength: 50,
  bioLength: 160,
  countedPosts: 999,
  countedUnread: 99,
  searchLength: 100,
  messageLength: 4000,
  postLength: 2000,
  postMedia: 10,
  hiddenFrom: 200,
  momentSec: { min: 3, max: 60 },
  overlays: 20,
  overlayTextLength: 200,
  overlayScale: { min: 0.25, max: 5 },
  waveformLevels: 64,
  voiceNoteSec: 300,
  agentNameLength: 60,
  personaLength: 1000,
  taglineLength: 80,
  agentPrice: 1000,
  stars: 5,
  reasonLength: 1000,
  toneSamples: { min: 3, max: 10 },
  toneSampleLength: 500,
  avoidTopics: 20,
  avoidTopicLength: 60,
  noteTitleLength: 120,
  noteLength: 20_000,
  filePreviewLength: 2000,
  knowledgeItems: 200,
  knowledgeBytes: 20 * megabyte,
  uploadBytes: 100 * megabyte,
  requestBytes: 256 * 1024,
  pageSize: 20,
  messagePageSize: 50,
} as const;

export const timings = {
  /** How long the owner has to answer before their Digital Self does. */
  replyWaitMs: 120_000,
  /** How long a message in Agent Chat waits for its reply before it is refunded. */
  agentAnswerMs: 120_000,
  /** Someone who keeps typing says so this often... */
  typingRepeatMs: 3000,
  /** ...and counts as typing for this long afterwards. */
  typingLastsMs: 6000,
  storyLastsMs: 24 * 60 * 60 * 1000,
} as const;
