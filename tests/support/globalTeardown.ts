import { dropDatabase } from '../../dev/server/database';

export default async function dropTemplateDatabase(): Promise<void> {
  await dropDatabase(String(process.env.TEMPLATE_DATABASE_URL));
}
