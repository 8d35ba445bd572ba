import {getGlobalLiteRtPromise, loadLiteRt} from '@litertjs/core';
import loaderUrl from '@litertjs/core/wasm/litert_wasm_compat_internal.js?url';
import detectorUrl from '@mediapipe/pose/pose_solution_packed_assets.data?url';
import landmarkUrl from '@mediapipe/pose/pose_landmark_full.tflite?url';
import {compileModel} from './compileModel.mjs';

/**
 * Loads both pose models for analyzeFrame() on a Vite dev page. Vite serves
 * every file from node_modules, including the .wasm beside `loaderUrl`. After a
 * rejection, the next call retries.
 */
export const loadBrowserModels = async () => {
  await (getGlobalLiteRtPromise() ?? loadLiteRt(loaderUrl));
  return {
    detector: await compileModel(detectorUrl),
    landmark: await compileModel(landmarkUrl),
  };
};
