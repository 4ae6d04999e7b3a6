// The native half of expo/fetch, on Node's fetch. The JavaScript half stays real.
const { fetch: nodeFetch, AbortController: NodeAbortController } = globalThis;

export const network = { isAvailable: true };

export class NativeResponse extends globalThis.expo.SharedObject {
  get _rawHeaders() {
    return [...this.nodeResponse.headers];
  }

  get status() {
    return this.nodeResponse.status;
  }

  text() {
    return this.nodeResponse.text();
  }

  async startStreaming() {
    void this.emitBodyChunks();
    return null;
  }

  async emitBodyChunks() {
    try {
      for await (const chunk of this.nodeResponse.body) {
        this.emit('didReceiveResponseData', Uint8Array.from(chunk));
      }
      this.emit('didComplete');
    } catch (error) {
      this.emit('didFailWithError', error.message);
    }
  }
}

export class NativeRequest {
  controller = new NodeAbortController();

  constructor(response) {
    this.response = response;
  }

  async start(url, init, body) {
    if (!network.isAvailable) throw new Error('The Internet connection appears to be offline');
    this.response.nodeResponse = await nodeFetch(url, {
      ...init,
      body,
      signal: this.controller.signal,
    });
  }

  cancel() {
    this.controller.abort();
  }
}
