import { setTimeout as sleep } from 'node:timers/promises';
import { second } from '@meanwhile/backend/src/adapters/clock';
import type { ChatModel } from '@meanwhile/backend/src/adapters/model/model';
import type { ModelMode } from '../devApi';

export interface SwitchableModel extends ChatModel {
  mode: ModelMode;
}

const slowMs = 15 * second;

/** Lets the panel make any model, real or not, fail or dawdle. */
export function switchableModel(model: ChatModel): SwitchableModel {
  const switchable: SwitchableModel = {
    mode: 'ok',
    contextTokens: model.contextTokens,
    async complete(request) {
      if (switchable.mode === 'slow') await sleep(slowMs, undefined, { signal: request.signal });
      if (switchable.mode === 'fail') throw new Error('The dev panel has set the model to fail.');
      return model.complete(request);
    },
  };
  return switchable;
}
