export interface ChatMessage {
  role: 'system' | 'user' | 'assistant';
  content: string;
}

export interface ChatRequest {
  messages: ChatMessage[];
  maxTokens: number;
  /** The JSON that the answer should be. A host may ignore it. */
  format?: { name: string; schema: Record<string, unknown> };
  signal?: AbortSignal;
}

export interface ChatModel {
  /** How many tokens a prompt and its answer may take together. */
  contextTokens: number;
  /** The whole answer. Rejects if the host fails, times out or cuts the answer short. */
  complete(request: ChatRequest): Promise<string>;
}

export interface EmbeddingModel {
  /** Vectors made under one name are never compared with those made under another. */
  name: string;
  /** One vector for each text, in the same order. */
  embed(texts: string[], signal?: AbortSignal): Promise<number[][]>;
}

export interface SpeechModel {
  /** What is said, in the language that it is said in. The file's name tells its format. */
  transcribe(recording: File, signal?: AbortSignal): Promise<string>;
}

export interface Models {
  chat: ChatModel;
  /** Without it, knowledge is searched by words alone. */
  embedding?: EmbeddingModel;
  /** Without it, a Digital Self leaves voice notes to its owner. */
  speech?: SpeechModel;
}
