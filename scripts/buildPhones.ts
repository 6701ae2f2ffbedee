// Builds the JavaScript of both phone apps. It needs no native SDK, and catches web-only imports.
import { expo } from './expo';

// The Hermes compiler for Linux is built for x64 alone.
const canCompile = process.platform !== 'linux' || process.arch === 'x64';

expo([
  'export',
  '--platform',
  'android',
  '--platform',
  'ios',
  ...(canCompile ? [] : ['--no-bytecode']),
]);
