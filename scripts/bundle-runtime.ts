// Puts ONNX Runtime inside dist/server. As a dependency, its install script would download GPU libraries
// that the reader never uses, and fail the whole install where their host cannot be reached.
import { cpSync } from 'node:fs';
import path from 'node:path';

const BINARIES = 'onnxruntime-node/bin/napi-v6';
const PARTS = [
  'onnxruntime-common/package.json',
  'onnxruntime-common/dist',
  'onnxruntime-node/package.json',
  'onnxruntime-node/README.md',
  'onnxruntime-node/dist',
  // Servers, and the machine that packs. All platforms together would weigh 300 MB.
  `${BINARIES}/linux`,
  `${BINARIES}/${process.platform}/${process.arch}`,
];

for (const part of PARTS) {
  cpSync(path.join('node_modules', part), path.join('dist/server/node_modules', part), {
    recursive: true,
    force: false,
    filter: (file) => !/\.(map|d\.ts)$|_providers_/.test(file),
  });
}
