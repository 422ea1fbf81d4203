/** TypeScript declares this global only in its browser libraries. */
declare namespace WebAssembly {
  type Module = object;

  function compile(bytes: Uint8Array): Promise<Module>;
  function instantiate(module: Module, imports: object): Promise<object>;
}
