import { InferenceSession } from 'onnxruntime-node';

/**
 * Every session must come from here. ONNX Runtime applies the denormal setting to the calling
 * thread only for the first session of a process, and attention is three times slower without it.
 */
export function createSession(
  modelPath: string,
  options: InferenceSession.SessionOptions,
): Promise<InferenceSession> {
  return InferenceSession.create(modelPath, {
    extra: {
      session: {
        set_denormal_as_zero: '1',
        // An idle thread sleeps, which leaves its core to the encoders and the API.
        intra_op: { allow_spinning: '0' },
      },
    },
    // A memory pattern reserves a second copy of the intermediate tensors.
    enableMemPattern: false,
    ...options,
  });
}
