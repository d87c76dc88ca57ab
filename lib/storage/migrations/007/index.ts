import batch from './batch';
import downloads from './downloads';
import library from './library';
import page from './page';
import records from './records';

export default [page, batch, downloads, library, records].join(';');
