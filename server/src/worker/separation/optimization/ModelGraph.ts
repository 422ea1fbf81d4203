import onnxProto, { type onnx } from 'onnx-proto';

const { AttributeProto, GraphProto, ModelProto, NodeProto, TensorProto } =
  onnxProto.onnx;

export type GraphNode = onnx.NodeProto;

type ConstantData = Float32Array | Int8Array | BigInt64Array;

interface NodeOptions {
  attribute?: onnx.IAttributeProto[];
  domain?: string;
}

/** The domain of ONNX Runtime's own operators. */
export const RUNTIME_DOMAIN = 'com.microsoft';

/** An editable ONNX graph. Nodes refer to values (inputs, constants and node outputs) by name. */
export class ModelGraph {
  private readonly model: onnx.ModelProto;
  private readonly graph: onnx.GraphProto;
  private readonly constants = new Map<string, onnx.TensorProto>();
  private readonly producers = new Map<string, GraphNode>();
  private addedValueCount = 0;

  constructor(modelBytes: Uint8Array) {
    this.model = ModelProto.decode(modelBytes);
    this.graph = new GraphProto(this.model.graph ?? {});
    for (const fields of this.graph.initializer) {
      const tensor = new TensorProto(fields);
      this.constants.set(tensor.name, tensor);
    }
    for (const fields of this.graph.node) this.insertNode(fields);
  }

  findNodes(opType: string): GraphNode[] {
    const nodes = new Set(this.producers.values());
    return [...nodes].filter(node => node.opType === opType);
  }

  /** Returns every sequence of nodes with `opTypes` in which each node reads the first output of the one before. */
  findChains([firstOpType, ...opTypes]: string[]): GraphNode[][] {
    let chains = this.findNodes(firstOpType).map(node => [node]);
    for (const [index, opType] of opTypes.entries()) {
      const candidates = this.findNodes(opType);
      chains = chains.flatMap(chain =>
        candidates
          .filter(node => node.input.includes(chain[index].output[0]))
          .map(node => [...chain, node]),
      );
    }
    return chains;
  }

  getProducer(value: string): GraphNode {
    const node = this.producers.get(value);
    if (!node) throw new Error(`No node of the model produces "${value}"`);
    return node;
  }

  getShape(constant: string): number[] {
    return this.getConstant(constant).dims.map(Number);
  }

  readFloats(constant: string): Float32Array {
    return new Float32Array(this.copyData(constant));
  }

  readIntegers(constant: string): number[] {
    return Array.from(new BigInt64Array(this.copyData(constant)), Number);
  }

  addConstant(data: ConstantData, shape = [data.length]): string {
    const name = this.createValueName();
    const rawData = new Uint8Array(
      data.buffer,
      data.byteOffset,
      data.byteLength,
    );
    const dataType = getDataType(data);
    this.constants.set(
      name,
      new TensorProto({ name, dims: shape, dataType, rawData }),
    );
    return name;
  }

  addIntegers(values: number[]): string {
    return this.addConstant(BigInt64Array.from(values, BigInt));
  }

  addScalar(value: number): string {
    return this.addConstant(Float32Array.of(value), []);
  }

  /** Adds a node with one output, and returns that value. */
  addNode(opType: string, input: string[], options?: NodeOptions): string {
    const name = this.createValueName();
    this.insertNode({ name, opType, input, output: [name], ...options });
    return name;
  }

  /** Makes every reader of `value` read `replacement`. */
  replaceValue(value: string, replacement: string): void {
    this.insertNode({
      opType: 'Identity',
      input: [replacement],
      output: [value],
    });
  }

  /** Clears the size that each input and output declares for its first axis. */
  makeBatchAxisDynamic(): void {
    const { input, output } = this.graph;
    for (const { type } of [...input, ...output]) {
      type?.tensorType?.shape?.dim?.splice(0, 1, {});
    }
  }

  /** Serializes the nodes and constants that the outputs depend on, in topological order. */
  encode(): Uint8Array {
    const usedValues = new Set<string>();
    const sortedNodes = new Set<GraphNode>();
    const visitValue = (value: string): void => {
      if (usedValues.has(value)) return;
      usedValues.add(value);
      const node = this.producers.get(value);
      if (!node) return;
      node.input.forEach(visitValue);
      sortedNodes.add(node);
    };
    this.graph.output.forEach(({ name }) => visitValue(name ?? ''));
    const graph = {
      ...this.graph,
      node: [...sortedNodes],
      initializer: [...this.constants.values()].filter(({ name }) =>
        usedValues.has(name),
      ),
    };
    return ModelProto.encode({ ...this.model, graph }).finish();
  }

  private insertNode(fields: onnx.INodeProto): void {
    const node = new NodeProto(fields);
    for (const value of node.output) this.producers.set(value, node);
  }

  private createValueName(): string {
    return `added_${this.addedValueCount++}`;
  }

  private getConstant(name: string): onnx.TensorProto {
    const tensor = this.constants.get(name);
    if (!tensor) throw new Error(`The model has no constant "${name}"`);
    return tensor;
  }

  /** Data inside the model file is not aligned for typed arrays. */
  private copyData(constant: string): ArrayBuffer {
    return new Uint8Array(this.getConstant(constant).rawData).buffer;
  }
}

export function createAttribute(
  name: string,
  value: number | number[],
): onnx.IAttributeProto {
  return Array.isArray(value)
    ? { name, type: AttributeProto.AttributeType.INTS, ints: value }
    : { name, type: AttributeProto.AttributeType.INT, i: value };
}

function getDataType(data: ConstantData): onnx.TensorProto.DataType {
  if (data instanceof Float32Array) return TensorProto.DataType.FLOAT;
  if (data instanceof Int8Array) return TensorProto.DataType.INT8;
  return TensorProto.DataType.INT64;
}
