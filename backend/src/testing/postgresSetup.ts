import type { TestProject } from 'vitest/node';
import { findOrStartPostgres } from './postgres';

export default async function usePostgres(project: TestProject) {
  const { url, stop } = await findOrStartPostgres();
  project.config.env = { ...project.config.env, TEST_DATABASE_URL: url };
  return stop;
}
