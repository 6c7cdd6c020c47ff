import type { RouteInput, SignedIn, User } from '@meanwhile/contract';
import { api, outcomeOf } from '../../api/api';
import { reachChanged, selectHasNetwork } from '../../api/connectionSlice';
import { tabOpened } from '../../app/preferencesSlice';
import type { AppThunk } from '../../app/storeTypes';
import type { LocalFile } from '../../device/files';
import { banNotice } from './banNotice';
import {
  accountWiped,
  selectMyId,
  userLoaded,
  welcomeMovedTo,
  type WelcomeStep,
} from './sessionSlice';

function wipeAccount(): AppThunk {
  return (dispatch) => {
    dispatch(accountWiped());
    dispatch(api.util.resetApiState());
  };
}

function becomeUser(user: User): AppThunk {
  return (dispatch, getState) => {
    const savedId = selectMyId(getState());
    if (savedId && savedId !== user.id) dispatch(wipeAccount());
    dispatch(userLoaded(user));
  };
}

function goLive(): AppThunk {
  return (_dispatch, getState, { realtime }) => {
    if (selectHasNetwork(getState())) realtime.connect();
  };
}

/** If this fails the saved copy stays, and the next connection asks again. */
export function reloadMe(): AppThunk<Promise<void>> {
  return async (dispatch, _getState, { http }) => {
    const outcome = await outcomeOf(http.call('getMe', {}));
    if ('data' in outcome) dispatch(becomeUser(outcome.data));
  };
}

export function updateMe(body: RouteInput<'updateMe'>['body']): AppThunk<Promise<void>> {
  return async (dispatch, _getState, { http }) => {
    dispatch(becomeUser(await http.call('updateMe', { body })));
  };
}

export function changeAvatar(
  file: LocalFile,
  onProgress: (fraction: number) => void,
): AppThunk<Promise<void>> {
  return async (dispatch, _getState, { http }) => {
    const { id } = await http.upload({ file, onProgress });
    await dispatch(updateMe({ avatarUploadId: id }));
  };
}

export function resumeSession(): AppThunk<Promise<void>> {
  return async (dispatch, getState, { credentials }) => {
    if (!(await credentials.restore())) return dispatch(wipeAccount());
    if (!selectMyId(getState())) {
      dispatch(wipeAccount());
      await dispatch(reloadMe());
    }
    if (credentials.exist()) dispatch(goLive());
  };
}

export function beginSession(
  { user, ...tokens }: SignedIn,
  welcomeStep: WelcomeStep = null,
): AppThunk<Promise<void>> {
  return async (dispatch, _getState, { credentials, flush }) => {
    await credentials.keep(tokens);
    dispatch(welcomeMovedTo(welcomeStep));
    dispatch(becomeUser(user));
    dispatch(goLive());
    await flush();
  };
}

/** Removes every trace of the account from this phone. */
export function endSession(): AppThunk<Promise<void>> {
  return async (dispatch, _getState, { credentials, realtime, flush }) => {
    const forgotten = credentials.forget();
    realtime.disconnect();
    // With no socket left, nothing else would ever take the offline notice down.
    dispatch(reachChanged(true));
    dispatch(wipeAccount());
    dispatch(tabOpened('Flow'));
    await Promise.all([forgotten, flush()]);
  };
}

export function deleteAccount(handle: string): AppThunk<Promise<void>> {
  return async (dispatch, _getState, { http }) => {
    await http.call('deleteMe', { body: { handle } });
    await dispatch(endSession());
  };
}

/** Signs a banned person out, and tells them why. */
export function showBan(reason = ''): AppThunk<Promise<void>> {
  return (dispatch) => {
    const ended = dispatch(endSession());
    dispatch(banNotice.actions.given(reason));
    return ended;
  };
}

/** Works offline too: the server's side then expires, since nobody holds its token. */
export function signOut(): AppThunk<Promise<void>> {
  return async (dispatch, _getState, { http, realtime }) => {
    // Closed first, so that the server's own closing is not taken for a fault.
    realtime.disconnect();
    await outcomeOf(http.call('signOut', {}));
    await dispatch(endSession());
  };
}
