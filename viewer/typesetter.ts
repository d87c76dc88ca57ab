// The reader's deferred script.
import { typesetter } from '~/lib/article/typesetting';

Object.assign(window, { typesetter });
