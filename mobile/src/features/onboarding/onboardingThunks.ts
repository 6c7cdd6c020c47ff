import { accountFields } from '@meanwhile/contract';
import type { AppThunk } from '../../app/storeTypes';
import { beginSession } from '../session/sessionThunks';
import type { SignUpDetails } from './SignUpForm';

export function requestCode(address: string): AppThunk<Promise<void>> {
  return (_dispatch, _getState, { http }) => http.call('requestCode', { body: { address } });
}

/** Signs in, or resolves with a sign-up token if the address has no account. */
export function submitCode(address: string, code: string): AppThunk<Promise<string | null>> {
  return async (dispatch, _getState, { http }) => {
    const answer = await http.call('signIn', { body: { address, code } });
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

/** A value that the server would refuse is left out, since the person could not mend it. */
function phoneLocale(): { language?: string; timeZone?: string } {
  const { locale, timeZone } = new Intl.DateTimeFormat().resolvedOptions();
  const [withoutExtensions] = locale.split('-u-');
  return {
    language: accountFields.language.safeParse(withoutExtensions).data,
    timeZone: accountFields.timeZone.safeParse(timeZone).data,
  };
}
