import type { ComponentType } from 'react';
import type { ProfileTab } from '../posts/postsApi';
import { PostsTab, type TabProps } from './PostsTab';

export const profileTabs: Record<ProfileTab, ComponentType<TabProps>> = { posts: PostsTab };

export const tabNames = Object.keys(profileTabs) as ProfileTab[];
