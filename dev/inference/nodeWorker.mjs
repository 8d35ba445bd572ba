import {readFileSync} from 'node:fs';
import {createRequire} from 'node:module';
import path from 'node:path';
import {compileFunction} from 'node:vm';
import {parentPort} from 'node:worker_threads';
import {loadLiteRt} from '@litertjs/core';
import {compileModel} from './compileModel.mjs';

const require = createRequire(import.meta.url);

// LiteRT.js expects a web worker: it calls importScripts() on its Emscripten
// loader, a classic script, and then reads self.ModuleFactory.
global.self = global;
global.importScripts = (scriptPath) => {
  const source = `${readFileSync(scriptPath, 'utf8')}\nreturn ModuleFactory;`;
  const runScript = compileFunction(source, ['require', '__dirname']);
  global.ModuleFactory = runScript(require, path.dirname(scriptPath));
};

// Drop the start-up log and the warning that Node has no WebGPU. Failures are
// thrown, not logged.
global.Module = {print: () => {}, printErr: () => {}};
console.warn = () => {};

const compilePoseModel = (fileName) =>
  compileModel(readFileSync(require.resolve(`@mediapipe/pose/${fileName}`)));

await loadLiteRt(
  require.resolve('@litertjs/core/wasm/litert_wasm_compat_internal.js'),
);
const models = {
  detector: await compilePoseModel('pose_solution_packed_assets.data'),
  landmark: await compilePoseModel('pose_landmark_full.tflite'),
};

parentPort.on('message', async ({model, input}) => {
  const outputs = await models[model](input);
  parentPort.postMessage(
    outputs,
    outputs.map((output) => output.buffer),
  );
});
parentPort.postMessage('ready');
