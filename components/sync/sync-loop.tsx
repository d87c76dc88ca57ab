export function SyncLoop(): null {
  return null;
}
