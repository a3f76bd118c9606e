type Method = 'GET' | 'POST' | 'PUT' | 'DELETE';
type Headers = Record<string, string>;

/** Calls a JSON API from the test process, and throws on any status but 2xx. */
export class JsonClient {
  constructor(
    private readonly baseUrl: string,
    private readonly headers: Headers = {},
  ) {}

  get<Result>(path: string): Promise<Result> {
    return this.sendRequest('GET', path);
  }

  post<Result>(path: string, body: object = {}, headers?: Headers): Promise<Result> {
    return this.sendRequest('POST', path, body, headers);
  }

  put<Result>(path: string, body: object = {}): Promise<Result> {
    return this.sendRequest('PUT', path, body);
  }

  delete<Result>(path: string): Promise<Result> {
    return this.sendRequest('DELETE', path);
  }

  private async sendRequest<Result>(
    method: Method,
    path: string,
    body?: object,
    headers?: Headers,
  ): Promise<Result> {
    const isForm = body instanceof FormData;
    const response = await fetch(this.baseUrl + path, {
      method,
      headers: {
        // The server may close an idle connection just as it is reused.
        Connection: 'close',
        ...(body && !isForm && { 'Content-Type': 'application/json' }),
        ...this.headers,
        ...headers,
      },
      body: isForm ? body : JSON.stringify(body),
    });
    const text = await response.text();
    if (!response.ok) throw new Error(`${method} ${path} answered ${response.status}: ${text}`);
    return (text ? JSON.parse(text) : undefined) as Result;
  }
}
