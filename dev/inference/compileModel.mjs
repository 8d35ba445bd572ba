import {loadAndCompile, Tensor} from '@litertjs/core';

/**
 * Compiles a .tflite model, given as a URL or a Uint8Array, for the CPU.
 * Resolves to a function from the input Float32Array to the output
 * Float32Arrays, in the file's order. LiteRT.js must already be loaded.
 */
export const compileModel = async (source) => {
  const model = await loadAndCompile(source, {accelerator: 'wasm'});
  const [{shape}] = model.getInputDetails();

  return async (input) => {
    const inputTensor = new Tensor(input, shape);
    const outputTensors = await model.run(inputTensor);
    const outputs = outputTensors.map((tensor) => tensor.toTypedArray());
    [inputTensor, ...outputTensors].forEach((tensor) => tensor.delete());
    return outputs;
  };
};
