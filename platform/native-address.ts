/** Android requests an address as it is written, as a browser does. */
export const nativeAddress = (address: string): string => address;
