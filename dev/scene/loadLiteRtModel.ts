import type { InferenceModel } from '@/domain/scene/types';

/** Compiles `source`, a URL or the bytes of a .tflite file, with LiteRT.js on the CPU. */
export async function loadLiteRtModel(
  wasmDirectory: string,
  source: string | Uint8Array,
): Promise<InferenceModel> {
  const { getGlobalLiteRtPromise, loadAndCompile, loadLiteRt, Tensor } = await import('@litertjs/core');
  await (getGlobalLiteRtPromise() ?? loadLiteRt(wasmDirectory));
  const model = await loadAndCompile(source, { accelerator: 'wasm' });
  const inputShape = model.getInputDetails()[0]?.shape;

  return {
    async run(input) {
      const inputTensor = new Tensor(input, inputShape);
      const outputTensors = await model.run(inputTensor);
      const outputs = outputTensors.map((tensor) => tensor.toTypedArray().slice().buffer);
      for (const tensor of [inputTensor, ...outputTensors]) tensor.delete();
      return outputs;
    },
  };
}
