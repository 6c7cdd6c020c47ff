import { failedWith, toFailure } from '../../api/failure';
import type { AppThunk } from '../../app/storeTypes';
import { phoneLocale } from '../../i18n/phoneLocale';
import { beginSession, showBan } from '../session/sessionThunks';
import type { SignUpDetails } from './SignUpForm';

export function requestCode(address: string): AppThunk<Promise<void>> {
  return (_dispatch, _getState, { http }) =>
    http.call('requestCode', { body: { address, language: phoneLocale().language } });
}

/** Signs in, or resolves with a sign-up token if the address has no account. */
export function submitCode(address: string, code: string): AppThunk<Promise<string | null>> {
  return async (dispatch, _getState, { http }) => {
    const answer = await http
      .call('signIn', { body: { address, code } })
      .catch(async (error: unknown) => {
        if (failedWith(error, 'account_banned')) await dispatch(showBan(toFailure(error).reason));
        throw error;
      });
    if ('signUpToken' in answer) return answer.signUpToken;
    await dispatch(beginSession(answer));
    return null;
  };
}

export function signUp(signUpToken: string, details: SignUpDetails): AppThunk<Promise<void>> {
  return async (dispatch, _getState, { http }) => {
    const body = { signUpToken, ...details, ...phoneLocale() };
    await dispatch(beginSession(await http.call('signUp', { body }), 'photo'));
  };
}
