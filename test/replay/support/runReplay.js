import {spawnSync} from 'node:child_process';
import path from 'node:path';

const PROJECT_DIRECTORY = path.resolve(__dirname, '../../..');

/** Runs the CLI as npm does when it is called from `workingDirectory`. */
export const runReplay = (workingDirectory, args, env) =>
  spawnSync(process.execPath, ['dev/replay/cli.js', ...args], {
    cwd: PROJECT_DIRECTORY,
    env: {...process.env, INIT_CWD: workingDirectory, ...env},
    encoding: 'utf8',
  });

export const expectOneLineError = ({status, stdout, stderr}, expectedText) => {
  expect(stderr.trimEnd().split('\n')).toEqual([
    expect.stringContaining(expectedText),
  ]);
  expect({status, stdout}).toEqual({status: 1, stdout: ''});
};
