export function parseBatteryLevel([batteryPct]: Uint8Array) {
  return batteryPct === undefined || batteryPct > 100 ? null : { batteryPct };
}
