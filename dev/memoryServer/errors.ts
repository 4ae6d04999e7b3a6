import { HTTPException } from 'hono/http-exception';
import type { ContentfulStatusCode } from 'hono/utils/http-status';

import type { components } from '../../frontend/types/api.generated';

/** Hono responds with the API's error body when a handler throws this. */
export class RefusalError extends HTTPException {
  constructor(status: ContentfulStatusCode, code: string, message: string) {
    const body: components['schemas']['ErrorResponse'] = { error: { code, message } };
    super(status, { res: Response.json(body), message });
  }
}
