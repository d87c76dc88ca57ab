/** Why the platform's services have gone, if they have. A phone's never do. */
export function useServiceFailure(): string | null {
  return null;
}
