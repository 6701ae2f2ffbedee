export const fromHex = (hex: string) => Uint8Array.from(Buffer.from(hex.replace(/ /g, ''), 'hex'));

export const toHex = (bytes: ArrayLike<number>) => Buffer.from(Array.from(bytes)).toString('hex');
