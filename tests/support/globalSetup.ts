import { createTemporaryDatabase } from '../../dev/server/database';
import { getDatabaseUrl } from '../../dev/server/environment';

export default async function createTemplateDatabase(): Promise<void> {
  process.env.TEMPLATE_DATABASE_URL = await createTemporaryDatabase(getDatabaseUrl());
}
