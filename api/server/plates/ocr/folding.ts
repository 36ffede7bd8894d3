import protobuf, { type onnx as Onnx } from 'onnx-proto';

const { onnx } = protobuf;
const { FLOAT } = onnx.TensorProto.DataType;

type Node = Onnx.NodeProto;

/** `factor * x + term`, and the name of the result. */
interface Affine {
  factor: number;
  term: number;
  output: string;
}

function valuesOf({ rawData, floatData }: Onnx.ITensorProto): Float32Array {
  return rawData?.length ? new Float32Array(new Uint8Array(rawData).buffer) : new Float32Array(floatData!);
}

/** Raw bytes are written many times faster than a list of numbers. */
function setValues(tensor: Onnx.ITensorProto, values: Float32Array): void {
  Object.assign(tensor, { rawData: new Uint8Array(values.buffer), floatData: [] });
}

function editorOf(graph: Onnx.GraphProto) {
  const nodes = graph.node as Node[];
  const constants = new Map(graph.initializer.map((tensor) => [tensor.name!, tensor]));
  for (const { opType, output, attribute } of nodes) {
    if (opType === 'Constant' && attribute[0]?.t) constants.set(output[0]!, attribute[0].t);
  }
  for (const tensor of constants.values()) if (tensor.floatData?.length) setValues(tensor, valuesOf(tensor));
  const readersOf = (name: string): Node[] => nodes.filter(({ input }) => input.includes(name));

  function scalar(name = ''): number {
    const tensor = constants.get(name);
    return tensor?.dataType === FLOAT && valuesOf(tensor).length === 1 ? valuesOf(tensor)[0]! : NaN;
  }

  /** The nodes that follow a value, where they are of these kinds and nothing else reads their inputs. */
  function chain(name: string, [kind, ...rest]: string[]): Node[] | undefined {
    if (!kind) return [];
    const [node, other] = readersOf(name);
    const after = node?.opType === kind && !other && chain(node.output[0]!, rest);
    return after ? [node, ...after] : undefined;
  }

  function remove(gone: Node[]): void {
    for (const node of gone) nodes.splice(nodes.indexOf(node), 1);
  }

  return {
    nodes,
    readersOf,
    scalar,
    chain,
    remove,
    constant: (name = '') => constants.get(name),
    addConstant(name: string, dims: number[], values: Float32Array): string {
      graph.initializer.push({ name, dims, dataType: FLOAT, rawData: new Uint8Array(values.buffer) });
      return name;
    },
    /** Takes out the scalar Mul and Add that follow a value. */
    takeAffine(name: string): Affine | undefined {
      const pair = chain(name, ['Mul', 'Add']) ?? [];
      const [factor = NaN, term = NaN] = pair.map(({ input }) =>
        scalar(input.find((one) => constants.has(one))),
      );
      if (Number.isNaN(factor + term)) return undefined;
      remove(pair);
      return { factor, term, output: pair[1]!.output[0]! };
    },
  };
}

type Editor = ReturnType<typeof editorOf>;

/** Moves the scalar Mul and Add that follow a convolution into its weights. */
function foldIntoWeights(graph: Editor, conv: Node): void {
  const [weights, bias] = conv.input
    .slice(1)
    .map((name) => graph.readersOf(name).length === 1 && graph.constant(name));
  if (!weights || !bias) return;
  const affine = graph.takeAffine(conv.output[0]!);
  if (!affine) return;
  setValues(
    weights,
    valuesOf(weights).map((value) => affine.factor * value),
  );
  setValues(
    bias,
    valuesOf(bias).map((value) => affine.factor * value + affine.term),
  );
  conv.output[0] = affine.output;
}

/** Rewrites `x * clip(x + 3, 0, 6) / 6` after a convolution as `x * HardSigmoid(x)`, and gives its last node. */
function fuseHardSwish(graph: Editor, conv: Node): Node | undefined {
  const x = conv.output[0]!;
  const add = graph.readersOf(x).find(({ opType }) => opType === 'Add');
  const [clip, mul, div] = (add && graph.chain(add.output[0]!, ['Clip', 'Mul', 'Div'])) ?? [];
  if (!add || !clip || !mul?.input.includes(x) || !div) return undefined;
  // Before opset 11 a Clip's bounds are attributes.
  const bound = (name: string, at: number): number =>
    clip.attribute.find((one) => one.name === name)?.f ?? graph.scalar(clip.input[at]);
  const numbers = [graph.scalar(add.input[1]), bound('min', 1), bound('max', 2), graph.scalar(div.input[1])];
  if (numbers.join() !== '3,0,6,6') return undefined;
  const slope = { name: 'alpha', type: onnx.AttributeProto.AttributeType.FLOAT, f: 1 / 6 };
  Object.assign(clip, { opType: 'HardSigmoid', input: [x], attribute: [slope] });
  mul.output = div.output;
  graph.remove([add, div]);
  return mul;
}

/** Turns the scalar Mul and Add after a node into a convolution of each channel, which keeps the fast layout. */
function affineAsConvolution(graph: Editor, node: Node, channels: number): void {
  const affine = graph.takeAffine(node.output[0]!);
  if (!affine) return;
  const filled = (name: string, dims: number[], value: number): string =>
    graph.addConstant(`${affine.output}/${name}`, dims, new Float32Array(channels).fill(value));
  const conv = onnx.NodeProto.create({
    opType: 'Conv',
    input: [
      node.output[0]!,
      filled('factor', [channels, 1, 1, 1], affine.factor),
      filled('term', [channels], affine.term),
    ],
    output: [affine.output],
    attribute: [{ name: 'group', type: onnx.AttributeProto.AttributeType.INT, i: channels }],
  });
  graph.nodes.splice(graph.nodes.indexOf(node) + 1, 0, conv);
}

/**
 * The same network in fewer steps. Paddle's export follows each convolution with eight elementwise
 * nodes, which ONNX Runtime neither fuses nor runs in its blocked layout. Other graphs pass unchanged.
 */
export function foldNetwork(file: Uint8Array): Uint8Array {
  const model = onnx.ModelProto.decode(file);
  const graph = editorOf(model.graph as Onnx.GraphProto);
  for (const conv of graph.nodes.filter(({ opType }) => opType === 'Conv')) {
    const dims = graph.constant(conv.input[1])?.dims;
    if (dims?.length !== 4) continue;
    foldIntoWeights(graph, conv);
    const activation = fuseHardSwish(graph, conv);
    if (activation) affineAsConvolution(graph, activation, Number(dims[0]));
  }
  return onnx.ModelProto.encode(model).finish();
}
