export function parseTrainingStatus([flags, trainingStatus]: Uint8Array) {
  return flags === undefined || trainingStatus === undefined ? null : { flags, trainingStatus };
}
