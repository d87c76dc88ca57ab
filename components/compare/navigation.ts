import { router } from 'expo-router';

/** Shows what changed from one stored result to another. */
export function showComparison(before: string, after: string): void {
  router.push({ pathname: '/compare', params: { before, after } });
}
