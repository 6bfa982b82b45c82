// ─── Recognition: the models’ files, in a deployed folder ────────────────────

export const MODEL_FILES = {
  detector: 'speech/silero-vad.onnx',
  encoder: 'speech/moonshine-encoder.onnx',
  decoder: 'speech/moonshine-decoder.onnx',
};

export type ModelName = keyof typeof MODEL_FILES;
