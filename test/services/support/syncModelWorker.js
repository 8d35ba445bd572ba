require('@babel/register');
const {workerData} = require('worker_threads');
const {loadNodeModels} = require('../../../dev/inference/nodeModels');

const {port, resultFlag} = workerData;
const modelsPromise = loadNodeModels();

port.on('message', async ({name, input}) => {
  const models = await modelsPromise;
  port.postMessage(await models[name](input));
  Atomics.store(resultFlag, 0, 1);
  Atomics.notify(resultFlag, 0);
});
