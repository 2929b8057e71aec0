import type { AuthResponse } from '@qafila/domain';
import { useDispatch } from 'react-redux';

import { useServices } from '../../../context/ServicesContext';
import { createPublicClient, type HttpClient } from '../../../services/api/httpClient';
import { writeTokens } from '../../../services/local/tokenStore';
import { signInUser } from '../../../store/authSlice';

/** Returns a submit handler that calls `requestLogin` and signs in the user that it returns. */
export function useAuthentication<Input>(
  requestLogin: (http: HttpClient, input: Input) => Promise<AuthResponse>,
): (input: Input) => Promise<void> {
  const services = useServices();
  const dispatch = useDispatch();

  return async (input) => {
    const { user, ...tokens } = await requestLogin(createPublicClient(services), input);
    await writeTokens(services.secureStorage, user.id, tokens);
    dispatch(signInUser(user));
  };
}
