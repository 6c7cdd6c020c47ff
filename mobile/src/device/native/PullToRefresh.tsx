import type { ReactElement } from 'react';
import { RefreshControl } from 'react-native';
import { useTheme } from '../../theme/useTheme';
import type { PullToRefreshProps } from '../views';

export function PullToRefresh({
  isRefreshing,
  onRefresh,
  children,
}: PullToRefreshProps): ReactElement {
  const { colors } = useTheme();
  return children(
    <RefreshControl
      refreshing={isRefreshing}
      onRefresh={onRefresh}
      tintColor={colors.accentText}
      colors={[colors.accentText]}
      progressBackgroundColor={colors.raised}
    />,
  );
}
