import path from 'path';
import {MessageChannel, Worker, receiveMessageOnPort} from 'worker_threads';

// Only reached if the worker has crashed.
const RESULT_TIMEOUT_MS = 100000;

/**
 * Runs the real models synchronously, as the phone does. LiteRT.js is
 * asynchronous, so this thread blocks while a worker awaits it.
 */
export const startSyncModels = () => {
  const {port1: localPort, port2: workerPort} = new MessageChannel();
  const resultFlag = new Int32Array(new SharedArrayBuffer(4));
  const worker = new Worker(path.join(__dirname, 'syncModelWorker.js'), {
    workerData: {port: workerPort, resultFlag},
    transferList: [workerPort],
  });

  const runModel = (name, input) => {
    Atomics.store(resultFlag, 0, 0);
    localPort.postMessage({name, input});
    if (Atomics.wait(resultFlag, 0, 0, RESULT_TIMEOUT_MS) === 'timed-out') {
      throw new Error(`No ${name} output within ${RESULT_TIMEOUT_MS} ms`);
    }
    return receiveMessageOnPort(localPort).message;
  };

  return {runModel, stopWorker: () => worker.terminate()};
};
