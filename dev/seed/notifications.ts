import { handles } from './cast';
import { daysAgo, scene } from './scene';

export const notifications = [
  scene(daysAgo(2, '21:30'), async (stage) => {
    for (const handle of handles) {
      await stage.call(handle, 'markNotificationsRead', {
        body: { upTo: Number.MAX_SAFE_INTEGER },
      });
    }
  }),
  scene(daysAgo(1, '08:12'), (stage) =>
    stage.call('sami', 'follow', { params: { id: stage.ids.maya } }),
  ),
];
