import * as html from '~/lib/article/html';
import { typesetter } from '~/lib/article/typesetting';

export const articleHtml = (markdown, options = {}) => html.articleHtml(markdown, { typesetter, ...options });
