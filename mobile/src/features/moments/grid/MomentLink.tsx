import type { Post } from '@meanwhile/contract';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Tappable, type TappableProps } from '../../../components/Tappable';
import { useAppNavigation } from '../../../navigation/useAppNavigation';
import { makeStyles } from '../../../theme/makeStyles';
import { OnDark } from '../../../theme/OnDark';

interface Props extends Pick<TappableProps, 'style' | 'children'> {
  post: Post;
}

/** A frame that opens its Moment in the player. */
export function MomentLink({ post, style, children }: Props): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const navigation = useAppNavigation();
  const { id: postId, authorId, author, text } = post;
  return (
    <Tappable
      role="link"
      aria-label={t(text ? 'moments.playCaptioned' : 'moments.play', {
        name: author.displayName,
        text,
      })}
      onPress={() => navigation.push('MomentPlayer', { authorId, postId })}
      style={[styles.frame, style]}
    >
      <OnDark>{children}</OnDark>
    </Tappable>
  );
}

const useStyles = makeStyles(({ colors, radius }) => ({
  frame: { borderRadius: radius.row, overflow: 'hidden', backgroundColor: colors.raised },
}));
