import type { ViewStyle } from 'react-native';

/** The `contentContainerStyle` that lets a list's empty or error state stand in the middle. */
export const emptyListContent: ViewStyle = {
  display: 'flex',
  flexDirection: 'column',
  flexGrow: 1,
};
