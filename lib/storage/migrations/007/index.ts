import article from './article';
import batch from './batch';
import downloads from './downloads';
import library from './library';
import page from './page';
import parts from './parts';
import records from './records';

export default [page, parts, article, batch, downloads, library, records].join(';');
