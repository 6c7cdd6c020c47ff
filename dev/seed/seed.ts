import { sql, type Database } from '@meanwhile/backend/src/db/database';
import { activity } from './activity';
import { conversations } from './conversations';
import { gifts } from './gifts';
import { hub } from './hub';
import { latestPosts } from './latestPosts';
import { moderation } from './moderation';
import { moments } from './moments';
import { notifications } from './notifications';
import { olderPosts } from './olderPosts';
import { people } from './people';
import { selves } from './selves';
import { Stage, type SeedDependencies } from './stage';
import { stories } from './stories';
import { wallets } from './wallets';

const scenes = [
  ...people,
  ...wallets,
  ...conversations,
  ...selves,
  ...activity,
  ...hub,
  ...notifications,
  ...olderPosts,
  ...latestPosts,
  ...moments,
  ...stories,
  ...gifts,
  ...moderation,
];

export async function seedIfEmpty(dependencies: SeedDependencies, db: Database): Promise<void> {
  if (await db.first(sql`SELECT id FROM users LIMIT 1`)) return;

  const stage = new Stage(dependencies, db);
  const timeline = scenes
    .map(({ when, play }) => ({ at: when(stage.now), play }))
    .sort((a, b) => a.at.getTime() - b.at.getTime());
  for (const { at, play } of timeline) {
    stage.now = at;
    await play(stage);
  }
}
