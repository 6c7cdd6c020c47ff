import type { ComponentType } from 'react';
import { MomentsTab } from '../moments/grid/MomentsTab';
import type { ProfileTab } from '../posts/postsApi';
import { HighlightsTab } from '../stories/HighlightsTab';
import { PostsTab, type TabProps } from './PostsTab';

export const profileTabs: Record<ProfileTab, ComponentType<TabProps>> = {
  posts: PostsTab,
  moments: MomentsTab,
  highlights: HighlightsTab,
};

export const tabNames = Object.keys(profileTabs) as ProfileTab[];
