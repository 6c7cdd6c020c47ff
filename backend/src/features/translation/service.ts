import { Refusal, type Translation } from '@meanwhile/contract';
import { perServer, type Context } from '../../server/context';
import { requireMembership } from '../messages/conversations';
import { findTranslatable, saveTranslation, type Translatable } from './repository';
import { translate } from './translate';

export { deleteTranslations } from './repository';

const underWayOn = perServer(() => new Map<string, Promise<Translation>>());

async function requireTranslatable(
  { db }: Context,
  viewerId: string,
  messageId: string,
): Promise<Translatable> {
  const message = await findTranslatable(db, viewerId, messageId);
  if (!message) throw new Refusal('not_found');
  const { isBlocked } = await requireMembership(db, viewerId, message.conversationId);
  if (isBlocked) throw new Refusal('blocked');
  if (!message.body) throw new Refusal('nothing_to_translate');
  return message;
}

async function makeTranslation(
  ctx: Context,
  viewerId: string,
  messageId: string,
): Promise<Translation> {
  // Read again, since another request may have finished it after the caller looked.
  const { body, language, cached } = await requireTranslatable(ctx, viewerId, messageId);
  if (cached) return { text: cached, language };

  const text = await translate(ctx.models.chat, body, language).catch((err: unknown) => {
    ctx.log.warn({ err }, 'the model gave no translation');
    throw new Refusal('translation_unavailable');
  });
  const saved = await saveTranslation(ctx.db, messageId, language, text);
  if (!saved) throw new Refusal('not_found');
  return { ...saved, language };
}

export async function translateMessage(
  ctx: Context,
  viewerId: string,
  messageId: string,
): Promise<Translation> {
  const { language, cached } = await requireTranslatable(ctx, viewerId, messageId);
  if (cached) return { text: cached, language };
  await ctx.rateLimiter.spend('translations', viewerId);

  const underWay = underWayOn(ctx);
  const key = messageId + language;
  const translation =
    underWay.get(key) ??
    makeTranslation(ctx, viewerId, messageId).finally(() => underWay.delete(key));
  underWay.set(key, translation);
  return translation;
}
