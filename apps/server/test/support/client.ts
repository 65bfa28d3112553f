import { sessionReply, type SessionReply } from '@bike/protocol/auth';
import { paths } from '@bike/protocol/paths';

export const postJson = (url: string, body: unknown, headers = {}): Promise<Response> =>
  fetch(url, {
    method: 'POST',
    headers: { 'content-type': 'application/json', ...headers },
    body: JSON.stringify(body),
  });

/** Signs in as the app does. `readCode` is asked once the code has been sent. */
export async function signIn(
  url: string,
  email: string,
  readCode: () => string | Promise<string>,
): Promise<SessionReply> {
  const asked = await postJson(url + paths.requestCode, { email });
  if (!asked.ok) throw new Error(`No code was sent: ${await asked.text()}`);
  const verified = await postJson(url + paths.verifyCode, { email, code: await readCode() });
  return sessionReply.parse(await verified.json());
}
