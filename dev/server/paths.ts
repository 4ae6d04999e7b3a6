import path from 'node:path';

export const REPOSITORY_DIRECTORY = path.resolve(__dirname, '../..');
export const BACKEND_DIRECTORY = path.join(REPOSITORY_DIRECTORY, 'backend');
export const FRONTEND_DIRECTORY = path.join(REPOSITORY_DIRECTORY, 'frontend');
export const DEV_DIRECTORY = path.join(REPOSITORY_DIRECTORY, 'dev');

/** Returns the path of an executable in the server's virtual environment. */
export function getVenvExecutable(name: string): string {
  return path.join(BACKEND_DIRECTORY, '.venv/bin', name);
}
