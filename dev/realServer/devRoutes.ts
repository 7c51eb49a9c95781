import axios from 'axios';
import type {IdTokenIssuer} from '../fakes/FakeIdentityProvider';

/** Sets the dev server's clock to the system time plus `offsetMs`. */
export async function setServerClockOffset(
  apiUrl: string,
  offsetMs: number,
): Promise<void> {
  await axios.put(`${apiUrl}/dev/clock`, {offsetMs});
}

/** Returns an issuer of signed ID tokens that the dev server at `apiUrl` verifies. */
export function createDevIdTokenIssuer(apiUrl: string): IdTokenIssuer {
  return async request =>
    (await axios.post(`${apiUrl}/dev/id-token`, request)).data;
}
