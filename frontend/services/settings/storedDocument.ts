import type { z } from 'zod';

import type { ServiceDependencies } from '../../types/dependencies';

/**
 * Reads a JSON document whose `schema` has a default for each field. A failed read is reported
 * and gives those defaults, because it must not keep a gate from scanning.
 */
export async function readStoredDocument<Document>(
  { keyValueStorage, errorReporter }: ServiceDependencies,
  key: string,
  schema: z.ZodType<Document>,
): Promise<Document> {
  try {
    return schema.parse(JSON.parse((await keyValueStorage.getItem(key)) ?? '{}'));
  } catch (error) {
    errorReporter.reportError(error);
    return schema.parse({});
  }
}
