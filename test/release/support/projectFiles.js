import fs from 'fs';
import path from 'path';

/** Every path in this file is relative to the project's root directory. */
export const resolveProjectPath = (projectPath) =>
  path.join(__dirname, '../../..', projectPath);

export const readProjectFile = (projectPath) =>
  fs.readFileSync(resolveProjectPath(projectPath), 'utf8');

/** Lists the files under `directory`, at any depth, that match `pattern`. */
export const listProjectFiles = (directory, pattern) =>
  fs
    .readdirSync(resolveProjectPath(directory), {recursive: true})
    .filter((filePath) => pattern.test(filePath))
    .map((filePath) => path.join(directory, filePath));
