import article from './article';
import downloads from './downloads';
import library from './library';
import page from './page';
import parts from './parts';
import records from './records';

export default [page, parts, article, downloads, library, records].join(';');
