import { notificationKind, type Destination, type NotificationKind } from '@meanwhile/contract';

export interface NewNotification {
  /** Who is told. */
  userId: string;
  kind: NotificationKind;
  /** Who did it. */
  actorId: string;
  /** The conversation for `needs_you` and `missed_call`, and the followed person for `follow`. */
  subjectId: string;
}

type Occasion = Omit<NewNotification, 'userId'>;

interface KindRules {
  opens(occasion: Occasion): Destination;
  /** It can be undone and done again at will, so a repeat is no news. */
  isToggle?: true;
}

const conversation: KindRules['opens'] = ({ subjectId }) => ({
  kind: 'conversation',
  id: subjectId,
});

const rules: Record<NotificationKind, KindRules> = {
  needs_you: { opens: conversation },
  missed_call: { opens: conversation },
  follow: { opens: ({ actorId }) => ({ kind: 'person', id: actorId }), isToggle: true },
};

export const toggleKinds = notificationKind.options.filter((kind) => rules[kind].isToggle);

export function destinationOf(occasion: Occasion): Destination {
  return rules[occasion.kind].opens(occasion);
}
