import { request } from 'node:http';

/** One HTTP exchange with the stand-in. */
export function exchange(url: string, method: string, headers: any, body?: Buffer | string) {
  return new Promise<{ status: number; headers: any; bytes: Buffer }>((resolve, reject) => {
    const outgoing = request(url, { method, headers, agent: false }, (response) => {
      const chunks: Buffer[] = [];
      response.on('data', (chunk) => chunks.push(chunk));
      response.on('end', () =>
        resolve({
          status: response.statusCode!,
          headers: response.headers,
          bytes: Buffer.concat(chunks),
        }),
      );
    });
    outgoing.on('error', reject).end(body);
  });
}

/** Calls the API as somebody in the office. */
export async function officeCaller(url: string, email = 'dispatcher@demo.example') {
  let token = '';
  async function call(method: string, path: string, body?: any) {
    const isBytes = Buffer.isBuffer(body);
    const headers: any = { authorization: `Bearer ${token}` };
    if (body) headers['content-type'] = isBytes ? 'application/pdf' : 'application/json';
    const sent = isBytes ? body : JSON.stringify(body);
    const { status, bytes } = await exchange(`${url}/api/v1${path}`, method, headers, sent);
    if (status >= 400) throw new Error(`${method} ${path}: ${status} ${bytes}`);
    return bytes.length > 0 ? JSON.parse(bytes.toString()) : undefined;
  }
  token = (await call('POST', '/auth/login', { email, password: 'demo-password' })).accessToken;
  return call;
}
