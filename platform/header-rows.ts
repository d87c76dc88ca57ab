import type { Header } from '~/types/details';

/** Android gives each repeat of a header its own row already. */
export const headerRows = (headers: Header[]): Header[] => headers;
