/** No response arrived from a Gateline server. The request may still have been processed. */
export class ServerUnreachableError extends Error {
  override name = 'ServerUnreachableError';
}

/** The response is outside the API's schema, such as a captive portal's page or a truncated body. */
export class InvalidResponseError extends ServerUnreachableError {
  override name = 'InvalidResponseError';
}

/** The server answered with its own error body. */
export class ServerResponseError extends Error {
  override name = 'ServerResponseError';

  constructor(
    readonly status: number,
    readonly code: string,
  ) {
    super(`The server responded with status ${status} and code ${code}`);
  }
}
