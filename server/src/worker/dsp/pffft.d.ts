declare module '@echogarden/pffft-wasm/simd' {
  interface Pffft {
    /** Replaced whenever the WebAssembly memory grows. */
    readonly HEAPF32: Float32Array;
    _pffft_new_setup(size: number, transformType: number): number;
    _pffft_aligned_malloc(byteCount: number): number;
    _pffft_transform_ordered(
      setupPointer: number,
      inputPointer: number,
      outputPointer: number,
      workPointer: number,
      direction: number,
    ): void;
  }

  export default function createPffft(): Promise<Pffft>;
}
