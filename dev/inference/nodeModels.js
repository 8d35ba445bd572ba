import {once} from 'node:events';
import path from 'node:path';
import {Worker} from 'node:worker_threads';

/**
 * Loads both pose models for analyzeFrame() in Node. Await each run before
 * starting the next one.
 *
 * LiteRT.js runs in a worker thread, which keeps its globals out of the caller
 * and lets Jest use it although it is an ES module. An idle worker does not keep
 * the process alive.
 */
export const loadNodeModels = async () => {
  const worker = new Worker(path.join(__dirname, 'nodeWorker.mjs'), {
    execArgv: [],
  });

  const receiveMessage = async () => {
    worker.ref();
    const [message] = await once(worker, 'message');
    worker.unref();
    return message;
  };

  const createRunner = (model) => (input) => {
    worker.postMessage({model, input});
    return receiveMessage();
  };

  await receiveMessage();
  return {
    detector: createRunner('detector'),
    landmark: createRunner('landmark'),
  };
};
