import { rideFileName } from '@smart-trainer/core/export/fileNames';
import type { ExportedFile } from '@smart-trainer/core/export/formats';
import type { Ride } from '@smart-trainer/core/ride/schema';
import { toByteArray } from 'base64-js';
import type { View } from 'react-native';

export async function captureGraphic(view: View | null, ride: Ride): Promise<ExportedFile> {
  // On desktop this brings html2canvas, which is too large for the first page.
  const { captureRef } = await import('react-native-view-shot');
  const base64 = await captureRef(view, {
    format: 'png',
    result: 'base64',
    // iOS's other way of drawing fails for a view that is off the screen.
    useRenderInContext: true,
  });
  return {
    name: rideFileName(ride, 'png'),
    mimeType: 'image/png',
    bytes: new Uint8Array(toByteArray(base64)),
  };
}
