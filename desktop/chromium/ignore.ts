/** For a command whose page or browser may have gone. */
export const ignore = (): void => undefined;
