/** Safe to log: it says what went wrong, and carries nothing of the prompt or the answer. */
export class ModelFailure extends Error {
  override readonly name = 'ModelFailure';
}
