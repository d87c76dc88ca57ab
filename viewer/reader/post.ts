import type { ReaderEvent } from '~/types/reader';
import { postToApp } from '../connect';

export const post: (event: ReaderEvent) => void = postToApp;
